//go:debug x509usefallbackroots=1

package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/config"
)

const username, password = "rondel", "test-password"

// loadTrustedConfig makes httptest's certificate, which is valid for 127.0.0.1, the only trusted root.
var loadTrustedConfig = sync.OnceValue(func() *tls.Config {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	x509.SetFallbackRoots(roots)
	return &tls.Config{Certificates: server.TLS.Certificates}
})

// authenticatingSession accepts a message only after PLAIN authentication, which go-smtp offers only over TLS.
type authenticatingSession struct {
	recordingSession
	isAuthenticated bool
}

func (*authenticatingSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *authenticatingSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, actualUsername, actualPassword string) error {
		if s.isAuthenticated = actualUsername == username && actualPassword == password; !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *authenticatingSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func startSecureSMTPServer(t *testing.T, security string) (config.SMTP, chan string) {
	listener, settings := listenOnLoopback(t)
	settings.Security, settings.Username, settings.Password = security, username, password
	messages := make(chan string, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &authenticatingSession{recordingSession: recordingSession{messages}}, nil
	}))
	server.TLSConfig = loadTrustedConfig()
	if security == "tls" {
		listener = tls.NewListener(listener, server.TLSConfig)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return settings, messages
}

func TestSend_AuthenticatesOverTLS(t *testing.T) {
	for _, security := range []string{"starttls", "tls"} {
		t.Run(security, func(t *testing.T) {
			settings, messages := startSecureSMTPServer(t, security)

			require.NoError(t, sendInvitation(t, settings))

			assert.Contains(t, <-messages, invitation.Body)
		})
	}
}

func TestSend_ReportsAWrongPassword(t *testing.T) {
	settings, messages := startSecureSMTPServer(t, "starttls")
	settings.Password = "wrong-password"

	assert.ErrorContains(t, sendInvitation(t, settings), "Authentication failed")
	assert.Empty(t, messages)
}

func TestSend_RefusesACertificateForAnotherHost(t *testing.T) {
	settings, messages := startSecureSMTPServer(t, "starttls")
	settings.Host = "localhost"

	assert.ErrorContains(t, sendInvitation(t, settings), "certificate")
	assert.Empty(t, messages)
}
