package attachment

import (
	"context"
	"fmt"
	"io"
	"mime"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/audit"
	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/patch"
	"rondel/internal/policy"
)

const (
	maxNameLength    = 200
	defaultMediaType = "application/octet-stream"
)

// Upload describes a new file. Name is display text and never a part of a path.
type Upload struct {
	ID        *uuid.UUID
	Parent    model.Ref
	Name      string
	MediaType string
	Content   io.Reader
}

var errCannotAttach = apperror.New(apperror.Forbidden, "You cannot add files here. The item is locked, or it is not yours to edit.")

// UploadFile stores a file and notes it in the parent's history. isCreated is false when upload.ID
// was stored before.
func (s *Service) UploadFile(ctx context.Context, actor policy.Actor, upload Upload) (view FileView, isCreated bool, err error) {
	file := model.File{
		ID: model.NewID(), OrgID: actor.OrgID, ParentType: upload.Parent.Type, ParentID: upload.Parent.ID,
		Name: strings.TrimSpace(upload.Name), Mime: normalizeMediaType(upload.MediaType), UploadedBy: actor.UserID, UploadedAt: s.Now(),
	}
	patch.Apply(&file.ID, upload.ID)
	if err := validateName(file.Name); err != nil {
		return FileView{}, false, err
	}
	var temporaryPath string
	if temporaryPath, file.SizeBytes, err = writeTemporaryContent(s.FileDirectory, upload.Content); err != nil {
		return FileView{}, false, err
	}
	defer removeContent(temporaryPath)
	if isCreated, err = s.insertFile(ctx, actor, file, temporaryPath); err != nil {
		return FileView{}, false, err
	}
	view, err = s.getFile(ctx, actor, file.ID)
	return view, isCreated, err
}

// insertFile moves temporaryPath to the file's own path before the commit, so that no committed row
// lacks its bytes. They stay after a failed commit, which PostgreSQL may still have applied.
func (s *Service) insertFile(ctx context.Context, actor policy.Actor, file model.File, temporaryPath string) (isInserted bool, err error) {
	// A disconnect during the commit would leave its outcome unknown.
	err = s.Transact(context.WithoutCancel(ctx), func(tx *gorm.DB) error {
		canAttach, err := lockParent(tx, actor, getParent(file))
		if err != nil {
			return err
		}
		// The permission comes second, so that a retry succeeds after the parent has been locked.
		if isInserted, err = database.InsertOnce(tx, &file, "id"); err != nil || !isInserted {
			return err
		}
		if !canAttach {
			return errCannotAttach
		}
		if err := audit.RecordAddition(tx, actor, getParent(file), "file", file.Name); err != nil {
			return err
		}
		if err := moveContent(temporaryPath, buildContentPath(s.FileDirectory, file.ID)); err != nil {
			return fmt.Errorf("move content of file %s: %w", file.ID, err)
		}
		return nil
	})
	return isInserted, err
}

func validateName(name string) error {
	switch {
	case name == "" || utf8.RuneCountInString(name) > maxNameLength:
		return apperror.NewInvalidField("name", "Give the file a name of at most 200 characters.")
	case !utf8.ValidString(name) || strings.ContainsFunc(name, unicode.IsControl):
		return apperror.NewInvalidField("name", "The file's name contains a character that cannot be stored. Rename it.")
	}
	return nil
}

// normalizeMediaType drops parameters, and replaces a missing or malformed type with defaultMediaType.
func normalizeMediaType(contentType string) string {
	mediaType, _, err := mime.ParseMediaType(contentType)
	if err != nil || !strings.Contains(mediaType, "/") || len(mediaType) > maxNameLength {
		return defaultMediaType
	}
	return mediaType
}
