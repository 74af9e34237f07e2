package account

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/database"
	"rondel/internal/model"
)

const (
	maxAttemptCount = 10
	attemptWindow   = 15 * time.Minute
)

// The rate-limited actions.
const (
	passwordAttempt = "password"
	codeAttempt     = "code"
	resetRequest    = "reset_request"
)

var errRateLimited = apperror.Newf(apperror.RateLimited,
	"Too many attempts: the limit is %d in %.0f minutes. Try again later.", maxAttemptCount, attemptWindow.Minutes())

// rateLimitKey includes a subject because a whole plant shares one client IP.
type rateLimitKey struct {
	action, subject, clientIP string
}

// limitFailures runs verify and returns refusal if it reports false. The limit is checked again
// after verify, so parallel guesses reveal no more results than sequential ones.
func limitFailures(db *gorm.DB, key rateLimitKey, refusal error, verify func() (bool, error)) error {
	if err := checkRateLimit(db, key); err != nil {
		return err
	}
	isValid, err := verify()
	if err != nil {
		return err
	}
	if isValid {
		return checkRateLimit(db, key)
	}
	if err := countAttempt(db, key); err != nil {
		return err
	}
	return refusal
}

func checkRateLimit(db *gorm.DB, key rateLimitKey) error {
	isExhausted, err := database.Exists(db.Model(&model.RateLimit{}).
		Where("action = ? AND subject = ? AND client_ip = ?", key.action, key.subject, key.clientIP).
		Where("attempt_count >= ? AND expires_at > ?", maxAttemptCount, db.NowFunc()))
	if isExhausted {
		return errRateLimited
	}
	return err
}

// countAttempt returns errRateLimited for an attempt beyond maxAttemptCount.
func countAttempt(db *gorm.DB, key rateLimitKey) error {
	now := db.NowFunc()
	var attemptCount int
	err := db.Raw(`
		INSERT INTO rate_limits AS stored (action, subject, client_ip, attempt_count, expires_at) VALUES (?, ?, ?, 1, ?)
		ON CONFLICT (action, subject, client_ip) DO UPDATE SET
			attempt_count = CASE WHEN stored.expires_at > ? THEN stored.attempt_count + 1 ELSE 1 END,
			expires_at = CASE WHEN stored.expires_at > ? THEN stored.expires_at ELSE excluded.expires_at END
		RETURNING attempt_count`, key.action, key.subject, key.clientIP, now.Add(attemptWindow), now, now).Scan(&attemptCount).Error
	if err != nil {
		return fmt.Errorf("count %s attempt: %w", key.action, err)
	}
	if attemptCount > maxAttemptCount {
		return errRateLimited
	}
	return nil
}
