// Package devenv supplies the settings and databases of development, tests and benchmarks.
package devenv

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"maps"
	"net/url"
	"os"
	"path/filepath"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5"
	"github.com/joho/godotenv"

	"rondel/internal/config"
)

// LoadSettings reads the environment, then the repository's .env, then the development defaults.
func LoadSettings() (config.Config, error) {
	rootDirectory, err := findRepositoryRoot()
	if err != nil {
		return config.Config{}, err
	}
	environment := map[string]string{
		"DATABASE_URL":   "postgres://postgres:postgres@localhost:5432/rondel_dev",
		"JWT_SECRET":     "development-only-secret-0123456789abcdef",
		"FILE_DIRECTORY": filepath.Join(rootDirectory, ".data", "files"),
	}
	fileValues, err := godotenv.Read(filepath.Join(rootDirectory, ".env"))
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return config.Config{}, fmt.Errorf("read .env: %w", err)
	}
	maps.Copy(environment, fileValues)
	maps.Copy(environment, env.ToMap(os.Environ()))
	return config.Parse(environment)
}

// AppendDatabaseSuffix returns databaseURL with suffix added to its database name.
func AppendDatabaseSuffix(databaseURL, suffix string) (string, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	parsed.Path += suffix
	return parsed.String(), nil
}

// EnsureDatabase creates the database of databaseURL unless it exists.
func EnsureDatabase(ctx context.Context, databaseURL string) error {
	connection, name, err := connectToServer(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	var exists bool
	if err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists); err != nil {
		return fmt.Errorf("look up database %s: %w", name, err)
	}
	if exists {
		return nil
	}
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()); err != nil {
		return fmt.Errorf("create database %s: %w", name, err)
	}
	return nil
}

// DropDatabase drops the database of databaseURL if it exists.
func DropDatabase(ctx context.Context, databaseURL string) error {
	connection, name, err := connectToServer(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)"); err != nil {
		return fmt.Errorf("drop database %s: %w", name, err)
	}
	return nil
}

// CheckServer returns an error that says what to do when PostgreSQL is unreachable.
func CheckServer(ctx context.Context, databaseURL string) error {
	connection, _, err := connectToServer(ctx, databaseURL)
	if err != nil {
		return err
	}
	return connection.Close(ctx)
}

// connectToServer connects to the maintenance database and returns the name that databaseURL gives.
func connectToServer(ctx context.Context, databaseURL string) (connection *pgx.Conn, databaseName string, err error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseName, connectionConfig.Database = connectionConfig.Database, "postgres"
	connection, err = pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return nil, "", fmt.Errorf("cannot reach PostgreSQL at %s:%d; start it, or set DATABASE_URL in the environment or in .env: %w",
			connectionConfig.Host, connectionConfig.Port, err)
	}
	return connection, databaseName, nil
}

func findRepositoryRoot() (string, error) {
	directory, err := os.Getwd()
	if err != nil {
		return "", fmt.Errorf("get working directory: %w", err)
	}
	if index := strings.LastIndex(directory, filepath.Join("apps", "api")); index >= 0 {
		return directory[:index], nil
	}
	return directory, nil
}
