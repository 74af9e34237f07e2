package attachment

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"log/slog"
	"os"
	"path/filepath"
	"runtime"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/database"
)

// DeleteParentFiles deletes the files of parentIDs, which is one ID or a subquery, and removes their
// bytes after the commit. The caller holds a lock on each parent, which excludes concurrent uploads.
func DeleteParentFiles(tx *gorm.DB, fileDirectory string, parentIDs any) error {
	var fileIDs []uuid.UUID
	if err := tx.Raw("DELETE FROM files WHERE parent_id IN (?) RETURNING id", gorm.Expr("?", parentIDs)).Scan(&fileIDs).Error; err != nil {
		return fmt.Errorf("delete files of parents: %w", err)
	}
	removeContentAfterCommit(tx, fileDirectory, fileIDs...)
	return nil
}

func removeContentAfterCommit(tx *gorm.DB, fileDirectory string, fileIDs ...uuid.UUID) {
	database.AfterCommit(tx, func() {
		for _, fileID := range fileIDs {
			removeContent(buildContentPath(fileDirectory, fileID))
		}
	})
}

func buildContentPath(fileDirectory string, fileID uuid.UUID) string {
	return filepath.Join(fileDirectory, fileID.String())
}

// writeTemporaryContent streams content to a new file in fileDirectory and flushes it to disk.
func writeTemporaryContent(fileDirectory string, content io.Reader) (path string, sizeBytes int64, err error) {
	file, err := os.CreateTemp(fileDirectory, "upload-*")
	if err != nil {
		return "", 0, fmt.Errorf("create file in FILE_DIRECTORY: %w", err)
	}
	sizeBytes, err = io.Copy(file, content)
	if err := errors.Join(err, file.Sync(), file.Close()); err != nil {
		removeContent(file.Name())
		return "", 0, fmt.Errorf("write %s: %w", file.Name(), err)
	}
	return file.Name(), sizeBytes, nil
}

// moveContent gives a temporary file its final path, and flushes the directory so that the new name
// survives a power failure.
func moveContent(temporaryPath, path string) error {
	// Windows cannot flush a directory.
	if err := os.Rename(temporaryPath, path); err != nil || runtime.GOOS == "windows" {
		return err
	}
	directory, err := os.Open(filepath.Dir(path))
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

// removeContent only logs a failure, because no row refers to path any more.
func removeContent(path string) {
	if err := os.Remove(path); err != nil && !errors.Is(err, fs.ErrNotExist) {
		slog.Warn("file content not removed", "path", path, "error", err)
	}
}
