package database

import (
	"cmp"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rondel/internal/apperror"
)

const defaultPageSize = 30

// PageRequest holds the parameters that every list takes.
type PageRequest struct {
	Limit        *int
	Cursor       *string
	UpdatedSince *time.Time
}

// Page is one part of a list. NextCursor is nil on the last page.
type Page[Row any] struct {
	Items      []Row
	NextCursor *string
}

// Keyset orders a list by one non-null column and then by ID.
type Keyset[Row, Key any] struct {
	// Column is a qualified column or an SQL expression.
	Column       string
	IsDescending bool
	// IsJoined marks a Column of another table than the ID, whose index needs a bound of its own.
	IsJoined bool
	// UpdatedColumn is compared with updatedSince. It defaults to updated_at.
	UpdatedColumn string
	// GetPosition returns the row's value of Column and its ID.
	GetPosition func(row Row) (Key, uuid.UUID)
}

type position[Key any] struct {
	Key Key       `json:"key"`
	ID  uuid.UUID `json:"id"`
}

// FindPage returns the rows of query that follow request.Cursor.
func (keyset Keyset[Row, Key]) FindPage(query *gorm.DB, request PageRequest) (Page[Row], error) {
	query, err := keyset.selectFollowingRows(query, request)
	if err != nil {
		return Page[Row]{}, err
	}
	return keyset.readPage(query, request)
}

func (keyset Keyset[Row, Key]) selectFollowingRows(query *gorm.DB, request PageRequest) (*gorm.DB, error) {
	if request.Cursor != nil {
		after, err := decodeCursor[Key](*request.Cursor)
		if err != nil {
			return nil, apperror.NewInvalidField("cursor", "This list is out of date. Reload it.")
		}
		comparison := ">"
		if keyset.IsDescending {
			comparison = "<"
		}
		query = query.Where("("+keyset.Column+", ?) "+comparison+" (?, ?)", qualifyColumn("id"), after.Key, after.ID)
		if keyset.IsJoined {
			query = query.Where(keyset.Column+" "+comparison+"= ?", after.Key)
		}
	}
	if request.UpdatedSince != nil {
		updatedColumn := qualifyColumn(cmp.Or(keyset.UpdatedColumn, "updated_at"))
		query = query.Where(clause.Gte{Column: updatedColumn, Value: *request.UpdatedSince})
	}
	return query, nil
}

func (keyset Keyset[Row, Key]) buildOrder() clause.OrderBy {
	direction := "ASC"
	if keyset.IsDescending {
		direction = "DESC"
	}
	return clause.OrderBy{Expression: gorm.Expr(keyset.Column+" "+direction+", ? "+direction, qualifyColumn("id"))}
}

func (keyset Keyset[Row, Key]) readPage(query *gorm.DB, request PageRequest) (Page[Row], error) {
	pageSize := defaultPageSize
	if request.Limit != nil {
		pageSize = *request.Limit
	}
	var rows []Row
	if err := query.Order(keyset.buildOrder()).Limit(pageSize + 1).Find(&rows).Error; err != nil {
		return Page[Row]{}, fmt.Errorf("find page ordered by %s: %w", keyset.Column, err)
	}
	if len(rows) <= pageSize {
		return Page[Row]{Items: rows}, nil
	}
	key, id := keyset.GetPosition(rows[pageSize-1])
	cursor, err := json.Marshal(position[Key]{Key: key, ID: id})
	if err != nil {
		return Page[Row]{}, fmt.Errorf("encode cursor: %w", err)
	}
	return Page[Row]{Items: rows[:pageSize], NextCursor: new(base64.RawURLEncoding.EncodeToString(cursor))}, nil
}

func decodeCursor[Key any](cursor string) (position[Key], error) {
	var decoded position[Key]
	content, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil {
		return decoded, err
	}
	err = json.Unmarshal(content, &decoded)
	return decoded, err
}
