// Package plantgen fills a migrated database with a plant of any size, in set-based SQL. The same
// Plant gives the same rows.
package plantgen

import (
	"context"
	"crypto/md5"
	"embed"
	"fmt"
	"strings"
	"text/template"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"rondel/internal/account"
	"rondel/internal/model"
)

// Password belongs to every generated user.
const Password = "generated plant password"

const (
	usersPerDepartment = 50
	// ActiveUsersPerDepartment precede the deactivated user of each department.
	ActiveUsersPerDepartment = 49
	maxParallelStatements    = 3
)

// Size holds the counts from which all others derive. EventCount applies to each of records, stock
// moves and messages.
type Size struct {
	UserCount, ProjectCount, NodeCount, MaterialCount, EventCount int
}

// The sizes of the benchmark, and the smallest size that has every kind of row.
var (
	Large   = Size{UserCount: 1000, ProjectCount: 2000, NodeCount: 50_000, MaterialCount: 20_000, EventCount: 1_000_000}
	Small   = Size{UserCount: 100, ProjectCount: 200, NodeCount: 5000, MaterialCount: 2000, EventCount: 100_000}
	Minimal = Size{UserCount: 100, ProjectCount: 8, NodeCount: 80, MaterialCount: 40, EventCount: 400}
)

// Plant describes one organisation. Plants with different seeds can share a database.
type Plant struct {
	Size
	Seed uint32
	// Name is part of every name and title.
	Name string
	// Now is the time of the newest rows.
	Now time.Time
}

//go:embed sql/*.sql
var scriptFiles embed.FS

var scripts = template.Must(template.ParseFS(scriptFiles, "sql/*.sql"))

// indexInDepartment matches the roles in accounts.sql.
var indexInDepartment = map[model.Role]int{model.RoleHead: 0, model.RoleLead: 1, model.RoleManager: 5, model.RoleAdmin: 6, model.RoleMember: 7}

// CountDepartments returns the number of departments.
func (s Size) CountDepartments() int { return s.UserCount / usersPerDepartment }

// CountTemplates returns the number of outputs that have fields. They have the lowest indexes.
func (s Size) CountTemplates() int { return s.ProjectCount / 4 }

// GetUserIndex returns the index of a user who has the role in department 0.
func (s Size) GetUserIndex(role model.Role) int {
	return indexInDepartment[role] * s.CountDepartments()
}

// GetIDPrefix returns the first group of every generated ID.
func (p Plant) GetIDPrefix() string { return fmt.Sprintf("%08x", p.Seed) }

// GetID returns the ID of a table's row. Row 0 of each table belongs to department 0.
func (p Plant) GetID(table string, index int) uuid.UUID {
	tableHash := md5.Sum([]byte(table))
	return uuid.MustParse(fmt.Sprintf("%s-%x-7000-8000-%012x", p.GetIDPrefix(), tableHash[:2], index))
}

// Generate inserts the plant. Nothing else may use the database meanwhile.
func (p Plant) Generate(ctx context.Context, db *gorm.DB) error {
	db = db.WithContext(ctx)
	passwordHash, err := account.HashPassword("password", Password)
	if err != nil {
		return err
	}
	parameters := struct {
		Plant
		PasswordHash string
	}{p, passwordHash}
	runScripts := func(names ...string) error {
		statements := make([]string, len(names))
		for index, name := range names {
			var text strings.Builder
			if err := scripts.ExecuteTemplate(&text, name+".sql", parameters); err != nil {
				return err
			}
			statements[index] = text.String()
		}
		return executeInParallel(db, statements)
	}
	for _, name := range []string{"functions", "accounts", "projects", "inventory", "improvement"} {
		if err := runScripts(name); err != nil {
			return fmt.Errorf("run %s.sql: %w", name, err)
		}
	}
	if err := loadWithoutIndexes(db, func() error { return runScripts("records", "stock_moves", "messages") }); err != nil {
		return fmt.Errorf("load records, stock moves and messages: %w", err)
	}
	return runScripts("finish")
}

// loadWithoutIndexes drops the secondary indexes and foreign keys of the largest tables during load,
// because building and checking them once is many times faster than doing so for each row.
func loadWithoutIndexes(db *gorm.DB, load func() error) error {
	var definitions []struct {
		DropStatement, CreateStatement string
		IsIndex                        bool
	}
	err := db.Raw(`
		WITH tables AS (SELECT unnest('{quality_records,stock_moves,messages}'::regclass[]) AS id)
		SELECT 'DROP INDEX ' || indexrelid::regclass AS drop_statement, pg_get_indexdef(indexrelid) AS create_statement, true AS is_index
		FROM pg_index JOIN tables ON id = indrelid WHERE NOT indisunique
		UNION ALL
		SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', id, conname),
			format('ALTER TABLE %s ADD CONSTRAINT %I %s', id, conname, pg_get_constraintdef(oid)), false
		FROM pg_constraint JOIN tables ON id = conrelid WHERE contype = 'f'`).Scan(&definitions).Error
	if err != nil {
		return err
	}
	var indexStatements, foreignKeyStatements []string
	for _, definition := range definitions {
		if err := db.Exec(definition.DropStatement).Error; err != nil {
			return err
		}
		if definition.IsIndex {
			indexStatements = append(indexStatements, definition.CreateStatement)
		} else {
			foreignKeyStatements = append(foreignKeyStatements, definition.CreateStatement)
		}
	}
	if err := load(); err != nil {
		return err
	}
	if err := executeInParallel(db, indexStatements); err != nil {
		return err
	}
	return db.Exec(strings.Join(foreignKeyStatements, ";")).Error
}

func executeInParallel(db *gorm.DB, statements []string) error {
	var group errgroup.Group
	group.SetLimit(maxParallelStatements)
	for _, statement := range statements {
		group.Go(func() error {
			_, err := db.ConnPool.ExecContext(db.Statement.Context, statement)
			return err
		})
	}
	return group.Wait()
}
