package mail_test

import (
	"io"
	"mime"
	"net"
	netmail "net/mail"
	"net/netip"
	"strings"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/config"
	"rondel/internal/mail"
)

var invitation = mail.Email{To: "ari@example.com", Subject: "Join Müller Valves", Body: "7KQM-2XWD-9HRT"}

// recordingSession offers neither STARTTLS nor authentication, and passes on each message.
type recordingSession struct {
	messages chan string
}

func (recordingSession) Reset()                               {}
func (recordingSession) Logout() error                        { return nil }
func (recordingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (recordingSession) Rcpt(string, *smtp.RcptOptions) error { return nil }

func (s recordingSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.messages <- string(content)
	return err
}

// listenOnLoopback returns a listener and the plain-text settings that point at it.
func listenOnLoopback(t *testing.T) (net.Listener, config.SMTP) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	port := netip.MustParseAddrPort(listener.Addr().String()).Port()
	return listener, config.SMTP{Host: "127.0.0.1", Port: int(port), From: "rondel@example.com", Security: "none"}
}

func startSMTPServer(t *testing.T) (config.SMTP, chan string) {
	listener, settings := listenOnLoopback(t)
	session := recordingSession{messages: make(chan string, 1)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return settings, session.messages
}

func sendInvitation(t *testing.T, settings config.SMTP) error {
	mailer, err := mail.NewMailer(settings)
	require.NoError(t, err)
	return mailer.Send(t.Context(), invitation)
}

func TestSend_DeliversEmail(t *testing.T) {
	settings, messages := startSMTPServer(t)

	require.NoError(t, sendInvitation(t, settings))

	content := <-messages
	message, err := netmail.ReadMessage(strings.NewReader(content))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	require.NoError(t, err)
	assert.Equal(t, invitation.Subject, subject)
	assert.Equal(t, "<rondel@example.com>", message.Header.Get("From"))
	assert.Equal(t, "<ari@example.com>", message.Header.Get("To"))
	assert.Contains(t, content, invitation.Body)
}

func TestSend_RefusesServerWithoutRequiredSTARTTLS(t *testing.T) {
	settings, messages := startSMTPServer(t)
	settings.Security = "starttls"

	assert.ErrorContains(t, sendInvitation(t, settings), "STARTTLS")
	assert.Empty(t, messages)
}

func TestSend_RequiresAuthenticationWhenUsernameIsSet(t *testing.T) {
	settings, messages := startSMTPServer(t)
	settings.Username, settings.Password = "rondel", "test-password"

	assert.ErrorContains(t, sendInvitation(t, settings), "AUTH")
	assert.Empty(t, messages)
}

func TestSend_TimesOutWhenServerSendsNoGreeting(t *testing.T) {
	_, settings := listenOnLoopback(t)

	assert.ErrorContains(t, sendInvitation(t, settings), "timeout")
}

func TestSend_ReportsMissingHost(t *testing.T) {
	assert.ErrorIs(t, sendInvitation(t, config.SMTP{}), mail.ErrNotConfigured)
}

func TestNewMailer_NamesInvalidSetting(t *testing.T) {
	settingsByName := map[string]config.SMTP{
		"SMTP_FROM":     {Host: "127.0.0.1", Port: 587, Security: "none"},
		"SMTP_SECURITY": {Host: "127.0.0.1", Port: 587, From: "rondel@example.com", Security: "ssl"},
	}
	for name, settings := range settingsByName {
		_, err := mail.NewMailer(settings)

		assert.ErrorContains(t, err, name)
	}
}
