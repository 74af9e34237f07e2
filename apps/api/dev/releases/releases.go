// Package releases holds a dump of the demo plant as each release stored it, for migration tests.
package releases

import (
	"compress/gzip"
	"context"
	"embed"
	"errors"
	"fmt"
	"io"

	"github.com/jackc/pgx/v5"
)

// Versions lists the releases that have a dump.
var Versions = []string{"0.1.0"}

//go:embed *.sql.gz
var dumps embed.FS

// Restore loads the schema and the rows of a release into the empty database at databaseURL.
func Restore(ctx context.Context, databaseURL, version string) error {
	statements, err := readDump(version)
	if err != nil {
		return fmt.Errorf("read the dump of release %s: %w", version, err)
	}
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, string(statements))
	return errors.Join(err, connection.Close(ctx))
}

func readDump(version string) ([]byte, error) {
	file, err := dumps.Open(version + ".sql.gz")
	if err != nil {
		return nil, err
	}
	defer file.Close()
	reader, err := gzip.NewReader(file)
	if err != nil {
		return nil, err
	}
	return io.ReadAll(reader)
}
