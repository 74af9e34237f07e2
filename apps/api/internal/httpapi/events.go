package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"slices"
	"time"

	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v5"

	"rondel/internal/account"
	"rondel/internal/realtime"
)

const (
	frameTimeout      = 10 * time.Second
	heartbeatInterval = 25 * time.Second
	maxFrameBytes     = 4096
)

// The first frame authenticates and no cookie is read, so the origin does not matter.
var upgrader = websocket.Upgrader{CheckOrigin: func(*http.Request) bool { return true }}

type authenticationFrame struct {
	AccessToken string `json:"accessToken"`
}

// tagsFrame has no tags when it confirms the subscription or is a heartbeat.
type tagsFrame struct {
	Tags []string `json:"tags"`
}

const skipPublicationKey = "skipPublication"

// skipPublication marks a write that has changed nothing, such as a preview.
func skipPublication(c *echo.Context) {
	c.Set(skipPublicationKey, true)
}

// publishChangedTags announces the tags of a successful write. Messages concern only the caller.
func (s *server) publishChangedTags(operation operation) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		if operation.route.Method == http.MethodGet {
			return next
		}
		return func(c *echo.Context) error {
			if err := next(c); err != nil || c.Get(skipPublicationKey) != nil {
				return err
			}
			actor := getActor(c.Request().Context())
			for _, tag := range operation.route.Operation.Tags {
				if tag == realtime.MessagesTag {
					s.Events.Publish(actor.UserID, tag)
				} else {
					s.Events.Publish(actor.OrgID, tag)
				}
			}
			return nil
		}
	}
}

func (s *server) serveEvents(c *echo.Context) error {
	connection, err := upgrader.Upgrade(c.Response(), c.Request(), nil)
	if err != nil {
		return nil // Upgrade has already answered the request.
	}
	defer connection.Close()

	claims, err := s.readAuthenticationFrame(connection)
	if err == nil {
		err = s.streamTags(c.Request().Context(), connection, claims)
	}
	slog.Debug("event connection closed", "error", err)
	return nil
}

func (s *server) readAuthenticationFrame(connection *websocket.Conn) (account.Claims, error) {
	connection.SetReadLimit(maxFrameBytes)
	if err := connection.SetReadDeadline(time.Now().Add(frameTimeout)); err != nil {
		return account.Claims{}, err
	}
	var frame authenticationFrame
	if err := connection.ReadJSON(&frame); err != nil {
		return account.Claims{}, err
	}
	if err := connection.SetReadDeadline(time.Time{}); err != nil {
		return account.Claims{}, err
	}
	return s.accounts.Tokens.ParseAccessToken(frame.AccessToken)
}

// streamTags returns when the token expires, the user loses access or either side disconnects.
func (s *server) streamTags(ctx context.Context, connection *websocket.Conn, claims account.Claims) error {
	actor, err := s.accounts.GetActor(ctx, claims.SessionID)
	if err != nil {
		return err
	}
	subscription := s.Events.Subscribe(actor.OrgID, actor.UserID)
	defer subscription.Close()
	expiry := s.Clock.NewTimer(s.Clock.Until(claims.ExpiresAt.Time))
	defer expiry.Stop()
	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()
	disconnected := watchDisconnection(connection)

	for {
		tags := subscription.TakeTags()
		if slices.Contains(tags, realtime.UsersTag) {
			if _, err := s.accounts.GetActor(ctx, claims.SessionID); err != nil {
				return err
			}
		}
		if err := writeTags(connection, tags); err != nil {
			return err
		}
		select {
		case <-subscription.Changed:
		case <-heartbeat.C:
		case <-subscription.Interrupted:
			return nil
		case <-expiry.Chan():
			return nil
		case <-disconnected:
			return nil
		}
	}
}

// watchDisconnection returns a channel that is closed when the client sends anything or leaves.
func watchDisconnection(connection *websocket.Conn) <-chan struct{} {
	disconnected := make(chan struct{})
	go func() {
		_, _, _ = connection.NextReader()
		close(disconnected)
	}()
	return disconnected
}

func writeTags(connection *websocket.Conn, tags []string) error {
	if err := connection.SetWriteDeadline(time.Now().Add(frameTimeout)); err != nil {
		return err
	}
	return connection.WriteJSON(tagsFrame{Tags: append([]string{}, tags...)})
}
