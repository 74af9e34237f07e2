package config_test

import (
	"net/netip"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/config"
)

func buildEnvironment() map[string]string {
	return map[string]string{"DATABASE_URL": "postgres://localhost/rondel", "JWT_SECRET": strings.Repeat("s", 32)}
}

func TestParse_AppliesDefaults(t *testing.T) {
	actual, err := config.Parse(buildEnvironment())

	require.NoError(t, err)
	assert.Equal(t, ":8080", actual.ListenAddress)
	assert.Equal(t, "files", actual.FileDirectory)
	assert.Equal(t, config.SMTP{Port: 587, Security: "starttls"}, actual.SMTP)
	assert.Empty(t, actual.TrustedProxies)
}

func TestParse_ReadsSMTPAndTrustedProxies(t *testing.T) {
	environment := buildEnvironment()
	environment["SMTP_HOST"], environment["SMTP_PORT"] = "mail.example.com", "465"
	environment["TRUSTED_PROXIES"] = "192.0.2.0/24,2001:db8::/32"

	actual, err := config.Parse(environment)

	require.NoError(t, err)
	assert.Equal(t, config.SMTP{Host: "mail.example.com", Port: 465, Security: "starttls"}, actual.SMTP)
	assert.Equal(t, []netip.Prefix{netip.MustParsePrefix("192.0.2.0/24"), netip.MustParsePrefix("2001:db8::/32")}, actual.TrustedProxies)
}

func TestParse_NamesMissingSetting(t *testing.T) {
	for name := range buildEnvironment() {
		environment := buildEnvironment()
		delete(environment, name)

		_, err := config.Parse(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestParse_RejectsInvalidValue(t *testing.T) {
	for name, value := range map[string]string{"JWT_SECRET": strings.Repeat("s", 31), "SMTP_PORT": "smtp", "TRUSTED_PROXIES": "proxy"} {
		environment := buildEnvironment()
		environment[name] = value

		_, err := config.Parse(environment)

		assert.Error(t, err, name)
	}
}
