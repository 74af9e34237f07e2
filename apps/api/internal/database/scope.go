package database

import (
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Scope narrows a query.
type Scope = func(*gorm.DB) *gorm.DB

// minSubstringLength is the shortest text that a trigram index can serve.
const minSubstringLength = 3

const searchOperator = " LIKE "

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// InOrganisation keeps the rows of one organisation. Raw SQL and Or() bypass it.
func InOrganisation(orgID uuid.UUID) Scope {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where(clause.Eq{Column: qualifyColumn("org_id"), Value: orgID})
	}
}

// FilterEqual keeps the rows whose column equals value. A nil value keeps every row.
func FilterEqual[T any](column string, value *T) Scope {
	return func(db *gorm.DB) *gorm.DB {
		if value == nil {
			return db
		}
		return db.Where(column+" = ?", *value)
	}
}

// Search keeps the rows in which a column contains text, ignoring case. Text under three
// characters matches a prefix. Index lower(column) to serve it.
func Search(text *string, columns ...string) Scope {
	return func(db *gorm.DB) *gorm.DB {
		if text == nil || strings.TrimSpace(*text) == "" {
			return db
		}
		trimmed := strings.TrimSpace(*text)
		pattern := likeEscaper.Replace(trimmed) + "%"
		if utf8.RuneCountInString(trimmed) >= minSubstringLength {
			pattern = "%" + pattern
		}
		conditions := make([]string, len(columns))
		for index, column := range columns {
			conditions[index] = "lower(" + column + ")" + searchOperator + "lower(@pattern)"
		}
		return db.Where("("+strings.Join(conditions, " OR ")+")", map[string]any{"pattern": pattern})
	}
}

// LockForUpdate locks the selected rows of the query's own table until the transaction ends. The
// lock does not block inserts that reference them.
func LockForUpdate(db *gorm.DB) *gorm.DB {
	return db.Clauses(clause.Locking{Strength: "NO KEY UPDATE", Table: clause.Table{Name: clause.CurrentTable}})
}

func qualifyColumn(name string) clause.Column {
	return clause.Column{Table: clause.CurrentTable, Name: name}
}
