// Command rondel is the production entry of the server.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"rondel/internal/account"
	"rondel/internal/config"
	"rondel/internal/database"
	"rondel/internal/mail"
	"rondel/internal/server"
)

var errUsage = errors.New("usage: rondel serve | rondel migrate | rondel reset-password <email>")

func main() {
	configureGarbageCollector()
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	if err := runCommand(os.Args[1:]); err != nil {
		slog.Error("command failed", "error", err)
		os.Exit(1)
	}
}

func runCommand(args []string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	if len(args) == 0 {
		return errUsage
	}
	switch args[0] {
	case "serve":
		instance, err := openServer(ctx)
		if err != nil {
			return err
		}
		return instance.Run(ctx)
	case "migrate":
		instance, err := openServer(ctx)
		if err != nil {
			return err
		}
		return database.Close(instance.Dependencies.DB)
	case "reset-password":
		if len(args) != 2 {
			return errUsage
		}
		return printPasswordResetCode(ctx, args[1])
	default:
		return errUsage
	}
}

func printPasswordResetCode(ctx context.Context, email string) error {
	instance, err := openServer(ctx)
	if err != nil {
		return err
	}
	accounts := account.Service{Dependencies: instance.Dependencies, Tokens: instance.Tokens}
	reset, err := accounts.IssuePasswordResetByEmail(ctx, email)
	if err == nil {
		fmt.Printf("Password reset code for %s: %s\nEnter it in the app, under \"Forgot password\", before %s.\n",
			email, reset.Code, reset.ExpiresAt.Format(time.RFC3339))
	}
	return errors.Join(err, database.Close(instance.Dependencies.DB))
}

func openServer(ctx context.Context) (*server.Server, error) {
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return nil, err
	}
	mailer, err := mail.NewMailer(settings.SMTP)
	if err != nil {
		return nil, err
	}
	return server.Open(ctx, settings, mailer)
}
