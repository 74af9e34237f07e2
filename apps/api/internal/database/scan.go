package database

import (
	"database/sql"

	"gorm.io/gorm"
)

// ScanRows calls scan for each row of query. It serves large results, on which GORM's reflection
// costs more than the query.
func ScanRows(query *gorm.DB, scan func(*sql.Rows) error) error {
	rows, err := query.Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	for rows.Next() {
		if err := scan(rows); err != nil {
			return err
		}
	}
	return rows.Err()
}
