// Package apitest runs the whole API against a fresh PostgreSQL database and checks every response
// against openapi.yaml.
package apitest

import (
	"context"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"cloud.google.com/go/civil"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm/clause"

	"rondel/internal/account"
	"rondel/internal/core"
	"rondel/internal/database"
	"rondel/internal/httpapi"
	"rondel/internal/model"
	"rondel/internal/realtime"
)

// StartTime is where every test's clock starts: Wednesday 10 March 2027, noon UTC.
var StartTime = time.Date(2027, time.March, 10, 12, 0, 0, 0, time.UTC)

// Today is the date of StartTime.
var Today = civil.DateOf(StartTime)

func init() {
	slog.SetLogLoggerLevel(slog.LevelWarn)
}

// Server is the API on an empty database.
type Server struct {
	core.Dependencies
	FakeClock   *clockwork.FakeClock
	Outbox      *Outbox
	Tokens      account.Tokens
	Handler     http.Handler
	DatabaseURL string
	// Anonymous sends no token.
	Anonymous  *Client
	queryCount atomic.Int64

	t testing.TB
}

// Plant is a Server with an organisation in UTC, two departments and one user per role.
type Plant struct {
	*Server
	Organisation model.Organisation
	// Department holds the five users below, and Head is its head. OtherDepartment is empty.
	Department, OtherDepartment        model.Department
	Member, Lead, Head, Manager, Admin *Client
}

// NewServer starts the API on an empty database.
func NewServer(t testing.TB) *Server {
	t.Helper()
	return openServer(t, createDatabase(t), clockwork.NewFakeClockAt(StartTime), t.TempDir())
}

// NewPlant starts the API with an organisation.
func NewPlant(t testing.TB) *Plant {
	t.Helper()
	return NewServer(t).AddOrganisation()
}

// StartReplica starts a second API on the same database, clock and file directory.
func (s *Server) StartReplica() *Server {
	return openServer(s.t, s.DatabaseURL, s.FakeClock, s.FileDirectory)
}

// AddOrganisation inserts an organisation directly. On a Plant it gives a second, foreign one.
func (s *Server) AddOrganisation() *Plant {
	plant := &Plant{Server: s, Organisation: model.Organisation{ID: model.NewID(), Name: "Test plant", TimeZone: "UTC", Version: 1}}
	plant.Department = model.Department{Entity: plant.NewEntity(), Name: "Machining"}
	plant.OtherDepartment = model.Department{Entity: plant.NewEntity(), Name: "Assembly"}
	s.Insert(&plant.Organisation, &plant.Department, &plant.OtherDepartment)

	plant.Member = plant.AddUser(model.RoleMember, plant.Department)
	plant.Lead = plant.AddUser(model.RoleLead, plant.Department)
	plant.Head = plant.AddUser(model.RoleHead, plant.Department)
	plant.Manager = plant.AddUser(model.RoleManager, plant.Department)
	plant.Admin = plant.AddUser(model.RoleAdmin, plant.Department)
	require.NoError(s.t, s.DB.Model(&plant.Department).Update("head_user_id", plant.Head.User.ID).Error)
	return plant
}

// Insert stores model rows directly, for data that belongs to another feature.
func (s *Server) Insert(rows ...any) {
	s.t.Helper()
	for _, row := range rows {
		require.NoError(s.t, s.DB.Omit(clause.Associations).Create(row).Error)
	}
}

// CountRows returns the number of rows in the table of a model, such as &model.Project{}.
func (s *Server) CountRows(tableModel any) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.DB.Model(tableModel).Count(&rowCount).Error)
	return int(rowCount)
}

// Listen serves the API on a loopback port with live events, and returns its URL.
func (s *Server) Listen() string {
	ctx, cancel := context.WithCancel(context.Background())
	listening, stopped := make(chan struct{}), make(chan struct{})
	go func() {
		s.Events.Run(ctx, s.DB, s.DatabaseURL, sync.OnceFunc(func() { close(listening) }))
		close(stopped)
	}()
	<-listening
	httpServer := httptest.NewServer(s.Handler)
	s.t.Cleanup(func() {
		cancel()
		<-stopped
		httpServer.Close()
	})
	return httpServer.URL
}

// NewEntity returns the common columns of a new row in the plant's organisation.
func (p *Plant) NewEntity() model.Entity {
	return model.NewEntity(p.Organisation.ID, nil)
}

// SetTimeZone changes the organisation's time zone.
func (p *Plant) SetTimeZone(name string) {
	require.NoError(p.t, p.DB.Model(&p.Organisation).Update("time_zone", name).Error)
}

// SetTime moves the clock to instant.
func (s *Server) SetTime(instant time.Time) {
	s.FakeClock.Advance(instant.Sub(s.FakeClock.Now()))
}

func openServer(t testing.TB, databaseURL string, clock *clockwork.FakeClock, fileDirectory string) *Server {
	t.Helper()
	db, err := database.Open(databaseURL, clock)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })

	outbox := &Outbox{}
	server := &Server{
		Dependencies: core.Dependencies{DB: db, Clock: clock, Events: realtime.NewHub(), Mailer: outbox, FileDirectory: fileDirectory},
		FakeClock:    clock,
		Outbox:       outbox,
		Tokens:       account.Tokens{Secret: []byte("test-secret"), Clock: clock},
		DatabaseURL:  databaseURL,
		t:            t,
	}
	require.NoError(t, server.registerQueryCounter())
	server.Handler, err = httpapi.NewHandler(server.Dependencies, server.Tokens, nil)
	require.NoError(t, err)
	server.Anonymous = &Client{server: server, t: t}
	return server
}
