package account

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"strings"
	"time"
	"unicode"

	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/database"
	"rondel/internal/model"
)

const (
	// codeAlphabet is Crockford's base 32, which omits the letters that resemble digits.
	codeAlphabet    = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
	codeGroupCount  = 3
	codeGroupLength = 4
)

var (
	errInvalidCode    = apperror.NewInvalidField("code", "This code is wrong, used or expired. Check it, or ask for a new one.")
	homoglyphReplacer = strings.NewReplacer("O", "0", "I", "1", "L", "1")
)

// generateCode returns a random code such as 7KQM-2XWD-9HRT, and its stored form.
func (s *Service) generateCode(lifetime time.Duration) (string, model.StoredCode) {
	groups := make([]string, codeGroupCount)
	for groupIndex := range groups {
		group := make([]byte, codeGroupLength)
		_, _ = rand.Read(group) // Documented never to return an error.
		for index, value := range group {
			group[index] = codeAlphabet[int(value)%len(codeAlphabet)]
		}
		groups[groupIndex] = string(group)
	}
	code := strings.Join(groups, "-")
	return code, model.StoredCode{CodePrefix: groups[0], CodeHash: s.hashCode(code), ExpiresAt: s.Now().Add(lifetime)}
}

// hashCode is keyed, because a 60-bit code is within reach of an offline search of a database dump.
func (s *Service) hashCode(code string) string {
	hash := hmac.New(sha256.New, s.Tokens.Secret)
	hash.Write([]byte(normalizeCode(code)))
	return hex.EncodeToString(hash.Sum(nil))
}

func normalizeCode(code string) string {
	isSeparator := func(character rune) bool { return unicode.IsSpace(character) || unicode.Is(unicode.Pd, character) }
	return homoglyphReplacer.Replace(strings.ToUpper(strings.Join(strings.FieldsFunc(code, isSeparator), "")))
}

// matchCode keeps the row that has the code, unless it has expired.
func (s *Service) matchCode(code string) database.Scope {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("code_hash = ? AND expires_at > ?", s.hashCode(code), s.Now())
	}
}

// findByCode returns the invitation or password reset that has the code. Failures count against the
// stored code with the same first group, so that one person's typing errors block nobody else on the
// plant's IP. Failures that match no first group share the empty subject.
func findByCode[Row any](s *Service, db *gorm.DB, code, clientIP string) (row Row, err error) {
	characters := []rune(normalizeCode(code))
	prefix := string(characters[:min(len(characters), codeGroupLength)])
	isKnownPrefix, err := database.Exists(db.Model(&row).Where("code_prefix = ?", prefix))
	if err != nil {
		return row, err
	}
	key := rateLimitKey{action: codeAttempt, clientIP: clientIP}
	if isKnownPrefix {
		key.subject = prefix
	}
	err = limitFailures(db, key, errInvalidCode, func() (bool, error) {
		result := db.Scopes(s.matchCode(code)).Limit(1).Find(&row)
		return result.RowsAffected > 0, result.Error
	})
	return row, err
}

// consumeCode deletes row. It returns errInvalidCode if a concurrent request used or revoked the code.
func (s *Service) consumeCode(tx *gorm.DB, row any, code string) error {
	result := tx.Scopes(s.matchCode(code)).Delete(row)
	if result.Error == nil && result.RowsAffected == 0 {
		return errInvalidCode
	}
	return result.Error
}
