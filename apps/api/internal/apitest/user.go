package apitest

import (
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"rondel/internal/model"
)

// Password belongs to every user that this package inserts.
const Password = "correct horse battery"

var hashPassword = sync.OnceValues(func() ([]byte, error) {
	return bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
})

// AddUser inserts a signed-in user, whose display name is "Test <role>".
func (p *Plant) AddUser(role model.Role, department model.Department) *Client {
	return p.insertUser(model.User{OrgID: &p.Organisation.ID, DepartmentID: &department.ID, Role: role})
}

// AddAccount inserts a signed-in account that belongs to no organisation.
func (s *Server) AddAccount() *Client {
	return s.insertUser(model.User{Role: model.RoleMember})
}

// Deactivate marks the client's user inactive, directly in the database.
func (s *Server) Deactivate(client *Client) {
	require.NoError(s.t, s.DB.Model(&client.User).Update("active", false).Error)
}

// ListMessages returns the stored messages of the client's user, oldest first.
func (s *Server) ListMessages(client *Client) []model.Message {
	var messages []model.Message
	require.NoError(s.t, s.DB.Where("user_id = ?", client.User.ID).Order("created_at, id").Find(&messages).Error)
	return messages
}

// ListMessageKinds returns the kind of each message that ListMessages returns.
func (s *Server) ListMessageKinds(client *Client) []model.MessageKind {
	var kinds []model.MessageKind
	for _, message := range s.ListMessages(client) {
		kinds = append(kinds, message.Kind)
	}
	return kinds
}

// ListUnreadMessageKinds is ListMessageKinds without the read messages.
func (s *Server) ListUnreadMessageKinds(client *Client) []model.MessageKind {
	var kinds []model.MessageKind
	for _, message := range s.ListMessages(client) {
		if !message.Read {
			kinds = append(kinds, message.Kind)
		}
	}
	return kinds
}

// Statuses holds the expected HTTP status for each role.
type Statuses struct {
	Member, Lead, Head, Manager, Admin int
}

// ExpectForAll returns the same status for every role.
func ExpectForAll(status int) Statuses {
	return Statuses{status, status, status, status, status}
}

// RunForEachRole sends one request per role, as a subtest, and compares its status. The subtests
// share the plant, so send builds the data that it changes.
func (p *Plant) RunForEachRole(t *testing.T, expected Statuses, send func(caller *Client) Response) {
	t.Helper()
	cases := []struct {
		caller         *Client
		expectedStatus int
	}{
		{p.Member, expected.Member}, {p.Lead, expected.Lead}, {p.Head, expected.Head},
		{p.Manager, expected.Manager}, {p.Admin, expected.Admin},
	}
	for _, roleCase := range cases {
		t.Run(string(roleCase.caller.User.Role), func(t *testing.T) {
			response := send(roleCase.caller)
			require.Equal(t, roleCase.expectedStatus, response.Status, string(response.Body))
		})
	}
}

func (s *Server) insertUser(user model.User) *Client {
	passwordHash, err := hashPassword()
	require.NoError(s.t, err)
	user.ID, user.Version, user.Active = model.NewID(), 1, true
	user.DisplayName = "Test " + string(user.Role)
	user.Email = uuid.NewString() + "@example.com"
	user.PasswordHash = string(passwordHash)
	session := model.Session{ID: model.NewID(), UserID: user.ID, RefreshTokenID: uuid.New(), ExpiresAt: s.Now().AddDate(1, 0, 0)}
	s.Insert(&user, &session)
	return &Client{User: user, sessionID: session.ID, server: s, t: s.t}
}
