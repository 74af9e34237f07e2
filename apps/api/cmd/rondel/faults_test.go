package main

import (
	"bytes"
	"encoding/json"
	"errors"
	"mime/multipart"
	"net"
	"net/http"
	"os"
	"strings"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

const databaseUnavailableMessage = "The server cannot reach its database. Try again in a moment."

func TestServe_KeepsEachAcknowledgedWriteOnceWhenKilled(t *testing.T) {
	plant := apitest.NewPlant(t)
	var current atomic.Pointer[process]
	current.Store(startProcess(t, plant))
	load := startWriteLoad(t, plant, func(int) *process { return current.Load() })

	require.NoError(t, current.Load().command.Process.Kill())
	current.Store(startProcess(t, plant))

	assert.Equal(t, exactlyOnce, load.waitForResult(t, plant))
}

func TestServe_ExitsCleanlyOnSIGTERMUnderLoad(t *testing.T) {
	plant := apitest.NewPlant(t)
	stopping, successor := startProcess(t, plant), startProcess(t, plant)
	var current atomic.Pointer[process]
	current.Store(stopping)
	load := startWriteLoad(t, plant, func(int) *process { return current.Load() })

	require.NoError(t, stopping.command.Process.Signal(syscall.SIGTERM))
	current.Store(successor)
	load.waitForResult(t, plant)
	http.DefaultClient.CloseIdleConnections()

	assert.NoError(t, stopping.command.Wait())
	assert.Empty(t, load.listFailureMessages())
}

func TestServe_KeepsEachAcknowledgedWriteOnceThroughDatabaseOutage(t *testing.T) {
	plant := apitest.NewPlant(t)
	proxy := startDatabaseProxy(t, plant.DatabaseURL)
	server := startProcess(t, plant, "DATABASE_URL="+proxy.databaseURL)
	load := startWriteLoad(t, plant, func(int) *process { return server })

	proxy.setCut(true)
	health, err := server.send(http.MethodGet, "/health", "", nil)
	require.NoError(t, err)
	require.Equal(t, http.StatusServiceUnavailable, health.Status)
	proxy.setCut(false)

	assert.Equal(t, exactlyOnce, load.waitForResult(t, plant))
	assert.Subset(t, []any{databaseUnavailableMessage}, load.listFailureMessages())
}

func TestServe_SaysWhenTheDatabaseIsUnreachable(t *testing.T) {
	plant := apitest.NewPlant(t)
	proxy := startDatabaseProxy(t, plant.DatabaseURL)
	server := startProcess(t, plant, "DATABASE_URL="+proxy.databaseURL)

	proxy.setCut(true)
	answer, err := server.postJSON("/departments", apitest.JSON{"name": "Paint shop"})

	require.NoError(t, err)
	assert.Equal(t, databaseUnavailableMessage, answer.Message)
}

func TestServe_KeepsEachWriteOnceAcrossTwoReplicas(t *testing.T) {
	plant := apitest.NewPlant(t)
	replicas := []*process{startProcess(t, plant), startProcess(t, plant)}

	load := startWriteLoad(t, plant, func(clientIndex int) *process { return replicas[clientIndex%2] })

	assert.Equal(t, exactlyOnce, load.waitForResult(t, plant))
}

func TestServe_PassesEventsBetweenReplicas(t *testing.T) {
	plant := apitest.NewPlant(t)
	writer, listener := startProcess(t, plant), startProcess(t, plant)
	connection, upgrade, err := websocket.DefaultDialer.Dial(strings.Replace(listener.url, "http", "ws", 1)+"/events", nil)
	require.NoError(t, err)
	defer upgrade.Body.Close()
	defer connection.Close()
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	require.NoError(t, connection.WriteJSON(apitest.JSON{"accessToken": listener.accessToken}))
	var frame struct{ Tags []string }
	require.NoError(t, connection.ReadJSON(&frame))

	_, err = writer.postJSON("/departments", apitest.JSON{"name": "Paint shop"})

	require.NoError(t, errors.Join(err, connection.ReadJSON(&frame)))
	assert.Contains(t, frame.Tags, "Departments")
}

func TestServe_IssuesAnInvitationCodeWhileSMTPIsSilent(t *testing.T) {
	plant := apitest.NewPlant(t)
	silentListener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer silentListener.Close()
	_, port, _ := net.SplitHostPort(silentListener.Addr().String())
	server := startProcess(t, plant, "SMTP_HOST=127.0.0.1", "SMTP_PORT="+port, "SMTP_FROM=rondel@example.com")

	answer, err := server.postJSON("/invitations", apitest.JSON{"email": "ari@example.com", "role": "member"})

	require.NoError(t, err)
	var invitation struct {
		Code        string
		IsEmailSent bool
	}
	require.NoError(t, json.Unmarshal(answer.body, &invitation))
	assert.Equal(t, http.StatusCreated, answer.Status)
	assert.NotEmpty(t, invitation.Code)
	assert.False(t, invitation.IsEmailSent)
}

func TestServe_RefusesAnUploadWhileTheFileDirectoryIsMissing(t *testing.T) {
	plant := apitest.NewPlant(t)
	server := startProcess(t, plant)
	change := apitest.Decode[openapi.Change](plant.Admin.Post("/changes",
		apitest.JSON{"title": "New coolant", "type": "material", "productRef": "V2", "element": "Turning"}))
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	_, err := form.CreateFormFile("file", "data-sheet.pdf")
	require.NoError(t, errors.Join(err, form.WriteField("parentType", "change"), form.WriteField("parentId", change.ID.String()), form.Close()))

	require.NoError(t, os.Remove(plant.FileDirectory))
	answer, err := server.send(http.MethodPost, "/files", form.FormDataContentType(), &body)

	require.NoError(t, err)
	assert.Equal(t, "The server cannot use its file storage. Try again later, or tell your administrator.", answer.Message)
	assert.Zero(t, plant.CountRows(&model.File{}))
}
