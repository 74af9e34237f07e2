// Package server assembles and runs the process. The production and dev entries both call it.
package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"time"

	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/errgroup"

	"rondel/internal/account"
	"rondel/internal/config"
	"rondel/internal/core"
	"rondel/internal/database"
	"rondel/internal/httpapi"
	"rondel/internal/mail"
	"rondel/internal/realtime"
)

const (
	readTimeout     = 30 * time.Second
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
)

// Server is a migrated database and the API on top of it.
type Server struct {
	Dependencies core.Dependencies
	Tokens       account.Tokens
	// Handler may be wrapped before Run is called.
	Handler http.Handler
	// RunJobs may be replaced before Run is called.
	RunJobs func(context.Context, core.Dependencies) error

	settings config.Config
}

// Open connects to the database and applies pending migrations.
func Open(ctx context.Context, settings config.Config, mailer mail.Mailer) (*Server, error) {
	if err := os.MkdirAll(settings.FileDirectory, 0o750); err != nil {
		return nil, fmt.Errorf("create FILE_DIRECTORY: %w", err)
	}
	clock := clockwork.NewRealClock()
	db, err := database.Open(settings.DatabaseURL, clock)
	if err != nil {
		return nil, err
	}
	if err := database.Migrate(ctx, db); err != nil {
		return nil, errors.Join(err, database.Close(db))
	}
	dependencies := core.Dependencies{DB: db, Clock: clock, Events: realtime.NewHub(), Mailer: mailer, FileDirectory: settings.FileDirectory}
	tokens := account.Tokens{Secret: []byte(settings.JWTSecret), Clock: clock}
	handler, err := httpapi.NewHandler(dependencies, tokens, settings.TrustedProxies)
	if err != nil {
		return nil, errors.Join(err, database.Close(db))
	}
	return &Server{Dependencies: dependencies, Tokens: tokens, Handler: handler, RunJobs: RunJobs, settings: settings}, nil
}

// Run serves until ctx ends, then lets running requests finish and closes the database.
func (s *Server) Run(ctx context.Context) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", s.settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	slog.Info("listening", "address", listener.Addr().String())
	httpServer := &http.Server{Handler: s.Handler, ReadTimeout: readTimeout, IdleTimeout: idleTimeout}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		s.Dependencies.Events.Run(ctx, s.Dependencies.DB, s.settings.DatabaseURL, func() { slog.Info("relaying events") })
		return nil
	})
	group.Go(func() error { return s.RunJobs(ctx, s.Dependencies) })
	group.Go(func() error {
		if err := httpServer.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve HTTP: %w", err)
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return httpServer.Shutdown(shutdownContext)
	})
	return errors.Join(group.Wait(), database.Close(s.Dependencies.DB))
}
