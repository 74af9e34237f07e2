package httpapi

import (
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"mime"
	"mime/multipart"
	"net/http"
	"net/url"
	"time"

	"github.com/labstack/echo/v5"

	"rondel/internal/apperror"
)

const (
	maxFileBytes = 20 << 20
	// uploadTimeout lets maxFileBytes arrive at about 300 kbit/s.
	uploadTimeout = 10 * time.Minute
	fileFieldName = "file"
)

var errIncompleteUpload = apperror.New(apperror.ValidationFailed, "The file did not arrive completely. Try again.")

// upload is a parsed multipart form with one file.
type upload struct {
	file      multipart.File
	fileName  string
	mediaType string
	// fields holds the text parts, which are not validated against the contract.
	fields url.Values
}

// receiveUpload parses the request's multipart form, calls handle and removes the temporary files.
func receiveUpload(c *echo.Context, handle func(upload) error) error {
	err := http.NewResponseController(c.Response()).SetReadDeadline(time.Now().Add(uploadTimeout))
	if err != nil && !errors.Is(err, http.ErrNotSupported) {
		return fmt.Errorf("extend read deadline: %w", err)
	}
	form, err := c.MultipartForm()
	if form != nil {
		// net/http cleans up only the original request, which the middlewares have replaced.
		defer removeTemporaryFiles(form)
	}
	if err != nil {
		return convertMultipartError(err)
	}
	if err := checkText(form.Value); err != nil {
		return err
	}
	if len(form.File[fileFieldName]) != 1 {
		return apperror.NewInvalidField(fileFieldName, "Choose one file.")
	}
	header := form.File[fileFieldName][0]
	if header.Size > maxFileBytes {
		return &http.MaxBytesError{Limit: maxFileBytes}
	}
	file, err := header.Open()
	if err != nil {
		return fmt.Errorf("open uploaded file: %w", err)
	}
	defer file.Close()
	return handle(upload{file: file, fileName: getFullFileName(header), mediaType: header.Header.Get(echo.HeaderContentType), fields: form.Value})
}

// formatContentDisposition returns the header value that offers a response as a download.
func formatContentDisposition(fileName string) string {
	return mime.FormatMediaType("attachment", map[string]string{"filename": fileName})
}

// getFullFileName keeps path separators, which header.Filename drops with the text before them.
func getFullFileName(header *multipart.FileHeader) string {
	_, parameters, err := mime.ParseMediaType(header.Header.Get(echo.HeaderContentDisposition))
	if err != nil {
		return header.Filename
	}
	return parameters["filename"]
}

func convertMultipartError(err error) error {
	_, isTooLarge := errors.AsType[*http.MaxBytesError](err)
	_, isDiskError := errors.AsType[*fs.PathError](err)
	switch {
	case isTooLarge, isDiskError:
		return fmt.Errorf("parse multipart form: %w", err)
	case errors.Is(err, http.ErrNotMultipart):
		return apperror.NewInvalidField(fileFieldName, "Choose one file.")
	default:
		return errIncompleteUpload
	}
}

func removeTemporaryFiles(form *multipart.Form) {
	if err := form.RemoveAll(); err != nil {
		slog.Warn("temporary upload files not removed", "error", err)
	}
}
