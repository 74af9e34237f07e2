package policy

import "rondel/internal/model"

// CanDeleteFile reports whether the actor may delete the file, given whether they may attach files
// to its parent. A record's files are evidence, so nobody deletes another user's.
func CanDeleteFile(actor Actor, file model.File, canAttach bool) bool {
	return canAttach && (file.ParentType != model.RefRecord || file.UploadedBy == actor.UserID)
}
