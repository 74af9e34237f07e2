// Command server is the dev entry. It creates the database, prints e-mail to the console unless
// SMTP_HOST is set, and lets the browser preview call the API.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"net/http"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"

	"github.com/rs/cors"

	"rondel/dev/demo"
	"rondel/dev/devenv"
	"rondel/internal/config"
	"rondel/internal/core"
	"rondel/internal/mail"
	"rondel/internal/server"
)

func main() {
	isDemo := flag.Bool("demo", false, "recreate a separate database and fill it with the demo plant")
	runsJobs := flag.Bool("jobs", true, "run the scheduled jobs; without them, no reminder depends on the time of day")
	flag.Parse()
	if err := runServer(*isDemo, *runsJobs); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(isDemo, runsJobs bool) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := devenv.LoadSettings()
	if err != nil {
		return err
	}
	if isDemo {
		if err := resetDemoStorage(ctx, &settings); err != nil {
			return err
		}
	}
	if err := devenv.EnsureDatabase(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	mailer, err := chooseMailer(settings.SMTP)
	if err != nil {
		return err
	}
	instance, err := server.Open(ctx, settings, mailer)
	if err != nil {
		return err
	}
	if isDemo {
		if err := demo.Seed(ctx, instance.Dependencies); err != nil {
			return err
		}
	}
	if !runsJobs {
		instance.RunJobs = func(context.Context, core.Dependencies) error { return nil }
	}
	instance.Handler = allowBrowserOrigins(instance.Handler)
	return instance.Run(ctx)
}

// resetDemoStorage points settings at an empty database and file directory of the demo's own.
func resetDemoStorage(ctx context.Context, settings *config.Config) (err error) {
	settings.DatabaseURL, err = devenv.AppendDatabaseSuffix(settings.DatabaseURL, "_demo")
	if err != nil {
		return err
	}
	settings.FileDirectory = filepath.Join(settings.FileDirectory, "demo")
	return errors.Join(devenv.DropDatabase(ctx, settings.DatabaseURL), os.RemoveAll(settings.FileDirectory))
}

func chooseMailer(settings config.SMTP) (mail.Mailer, error) {
	if settings.Host == "" {
		return consoleMailer{}, nil
	}
	return mail.NewMailer(settings)
}

type consoleMailer struct{}

func (consoleMailer) Send(_ context.Context, email mail.Email) error {
	fmt.Printf("To: %s\nSubject: %s\n\n%s\n", email.To, email.Subject, email.Body)
	return nil
}

func allowBrowserOrigins(handler http.Handler) http.Handler {
	return cors.New(cors.Options{
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"Content-Disposition"},
	}).Handler(handler)
}
