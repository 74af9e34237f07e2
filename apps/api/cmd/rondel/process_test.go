package main

import (
	"bufio"
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"os"
	"os/exec"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"rondel/internal/account"
	"rondel/internal/apitest"
)

const (
	// runAsServerVariable makes the test binary run main, so that tests can start real processes.
	runAsServerVariable = "RONDEL_TEST_RUN_AS_SERVER"
	jwtSecret           = "a-secret-of-at-least-thirty-two-bytes"
	waitTimeout         = time.Minute
	pollInterval        = 10 * time.Millisecond
)

func TestMain(m *testing.M) {
	if os.Getenv(runAsServerVariable) != "" {
		main()
		return
	}
	os.Exit(m.Run())
}

// process is `rondel serve` on a loopback port, with an administrator's token.
type process struct {
	url         string
	accessToken string
	command     *exec.Cmd
}

type response struct {
	Status  int
	Code    string
	Message string
	body    []byte
}

// startProcess returns once the server relays events. settings override the plant's own.
func startProcess(t *testing.T, plant *apitest.Plant, settings ...string) *process {
	t.Helper()
	// The server deletes sessions that have expired on the real clock.
	require.NoError(t, plant.DB.Exec("UPDATE sessions SET expires_at = now() + interval '1 day'").Error)
	command := exec.CommandContext(t.Context(), os.Args[0], "serve")
	command.Env = append([]string{
		runAsServerVariable + "=1",
		"DATABASE_URL=" + plant.DatabaseURL,
		"JWT_SECRET=" + jwtSecret,
		"LISTEN_ADDRESS=127.0.0.1:0",
		"FILE_DIRECTORY=" + plant.FileDirectory,
	}, settings...)
	log, err := command.StderrPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	t.Cleanup(func() { _ = command.Wait() })

	address := readListenAddress(t, log)
	go func() { _, _ = io.Copy(io.Discard, log) }()

	// The process runs on the real clock, so the session needs a token of the real time.
	claims, err := plant.Tokens.ParseAccessToken(plant.Admin.GetAccessToken())
	require.NoError(t, err)
	accessToken, err := account.Tokens{Secret: []byte(jwtSecret), Clock: clockwork.NewRealClock()}.SignAccessToken(claims.SessionID)
	require.NoError(t, err)
	return &process{url: "http://" + address, accessToken: accessToken, command: command}
}

func readListenAddress(t *testing.T, log io.Reader) (address string) {
	t.Helper()
	lines := bufio.NewScanner(log)
	for lines.Scan() {
		var record struct{ Msg, Address, Error string }
		require.NoError(t, json.Unmarshal(lines.Bytes(), &record))
		require.NotEqual(t, "command failed", record.Msg, record.Error)
		if record.Msg == "listening" {
			address = record.Address
		}
		if record.Msg == "relaying events" {
			return address
		}
	}
	require.FailNow(t, "the server exited before it listened")
	return ""
}

func (p *process) postJSON(path string, body apitest.JSON) (response, error) {
	encoded, err := json.Marshal(body)
	if err != nil {
		return response{}, err
	}
	return p.send(http.MethodPost, path, "application/json", bytes.NewReader(encoded))
}

func (p *process) send(method, path, contentType string, body io.Reader) (response, error) {
	request, err := http.NewRequest(method, p.url+path, body)
	if err != nil {
		return response{}, err
	}
	request.Header.Set("Content-Type", contentType)
	request.Header.Set("Authorization", "Bearer "+p.accessToken)
	answer, err := (&http.Client{Timeout: waitTimeout}).Do(request)
	if err != nil {
		return response{}, err
	}
	defer answer.Body.Close()

	result := response{Status: answer.StatusCode}
	if result.body, err = io.ReadAll(answer.Body); err != nil {
		return response{}, err
	}
	if answer.StatusCode >= http.StatusBadRequest {
		if err := json.Unmarshal(result.body, &result); err != nil {
			return response{}, fmt.Errorf("decode error body %q: %w", result.body, err)
		}
	}
	return result, nil
}
