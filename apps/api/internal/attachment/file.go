package attachment

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/audit"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
	"rondel/internal/visibility"
)

// FileView is a file with the actor's permission on it.
type FileView struct {
	model.File
	CanDelete bool
}

// FilePage is one page of a parent's files.
type FilePage struct {
	database.Page[FileView]
	CanUpload bool
}

var fileKeyset = database.Keyset[model.File, time.Time]{
	Column:        "files.uploaded_at",
	UpdatedColumn: "uploaded_at",
	GetPosition:   func(file model.File) (time.Time, uuid.UUID) { return file.UploadedAt, file.ID },
}

var errMissingContent = apperror.New(apperror.NotFound, "The contents of this file are missing on the server. Ask your administrator.")

// ListFiles returns the files of a parent that the actor may view, oldest first.
func (s *Service) ListFiles(ctx context.Context, actor policy.Actor, parent model.Ref, request database.PageRequest) (FilePage, error) {
	db := s.DB.WithContext(ctx)
	canAttach, err := checkParent(db, actor, parent)
	if err != nil {
		return FilePage{}, err
	}
	files, err := fileKeyset.FindPage(selectFiles(db, actor).Where("parent_id = ? AND parent_type = ?", parent.ID, parent.Type), request)
	if err != nil {
		return FilePage{}, err
	}
	page := FilePage{Page: database.Page[FileView]{NextCursor: files.NextCursor}, CanUpload: canAttach}
	for _, file := range files.Items {
		page.Items = append(page.Items, FileView{File: file, CanDelete: policy.CanDeleteFile(actor, file, canAttach)})
	}
	return page, nil
}

// OpenFile returns a file whose parent the actor may view. The caller closes content.
func (s *Service) OpenFile(ctx context.Context, actor policy.Actor, id uuid.UUID) (file model.File, content io.ReadCloser, err error) {
	db := s.DB.WithContext(ctx)
	if file, err = database.FindByID[model.File](selectFiles(db, actor), id); err != nil {
		return model.File{}, nil, err
	}
	if err := visibility.Require(db, actor, getParent(file)); err != nil {
		return model.File{}, nil, err
	}
	content, err = os.Open(buildContentPath(s.FileDirectory, id))
	if errors.Is(err, fs.ErrNotExist) {
		return model.File{}, nil, errMissingContent
	}
	if err != nil {
		return model.File{}, nil, fmt.Errorf("open content of file %s: %w", id, err)
	}
	return file, content, nil
}

// DeleteFile deletes a file and notes it in the parent's history.
func (s *Service) DeleteFile(ctx context.Context, actor policy.Actor, id uuid.UUID) error {
	return s.Transact(ctx, func(tx *gorm.DB) error {
		file, err := database.FindByID[model.File](selectFiles(tx, actor), id)
		if err != nil {
			return err
		}
		canAttach, err := lockParent(tx, actor, getParent(file))
		if err != nil {
			return err
		}
		if !policy.CanDeleteFile(actor, file, canAttach) {
			return apperror.ErrForbidden
		}
		result := tx.Delete(&file)
		if result.Error != nil {
			return fmt.Errorf("delete file %s: %w", id, result.Error)
		}
		if result.RowsAffected == 0 {
			return apperror.ErrNotFound
		}
		removeContentAfterCommit(tx, s.FileDirectory, id)
		return audit.RecordRemoval(tx, actor, getParent(file), "file", file.Name)
	})
}

func (s *Service) getFile(ctx context.Context, actor policy.Actor, id uuid.UUID) (FileView, error) {
	db := s.DB.WithContext(ctx)
	file, err := database.FindByID[model.File](selectFiles(db, actor), id)
	if err != nil {
		return FileView{}, err
	}
	canAttach, err := checkParent(db, actor, getParent(file))
	if err != nil {
		return FileView{}, err
	}
	return FileView{File: file, CanDelete: policy.CanDeleteFile(actor, file, canAttach)}, nil
}

func selectFiles(db *gorm.DB, actor policy.Actor) *gorm.DB {
	return db.Joins("Uploader").Scopes(database.InOrganisation(actor.OrgID))
}
