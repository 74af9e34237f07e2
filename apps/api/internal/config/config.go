// Package config reads the server's settings from environment variables.
package config

import (
	"fmt"
	"net/netip"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretLength = 32

// Config holds every setting of the server.
type Config struct {
	DatabaseURL    string         `env:"DATABASE_URL,notEmpty"`
	JWTSecret      string         `env:"JWT_SECRET,notEmpty"`
	ListenAddress  string         `env:"LISTEN_ADDRESS" envDefault:":8080"`
	FileDirectory  string         `env:"FILE_DIRECTORY" envDefault:"files"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	SMTP           SMTP           `envPrefix:"SMTP_"`
}

// SMTP holds the settings for outgoing mail. An empty Host disables it.
type SMTP struct {
	Host     string `env:"HOST"`
	Port     int    `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM"`
	Security string `env:"SECURITY" envDefault:"starttls"`
}

// Parse reads the settings from environment and refuses missing or unsafe values.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("parse settings: %w", err)
	}
	if len(config.JWTSecret) < minJWTSecretLength {
		return Config{}, fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(config.JWTSecret), minJWTSecretLength)
	}
	return config, nil
}
