package spreadsheet

import (
	"fmt"
	"slices"
	"strings"
)

// removeDuplicates keeps the first of the rows that share a key and their values. When the values
// differ, it reports every row of the key, since any of them may be the wrong one.
func (job *importJob) removeDuplicates() error {
	groups := make(map[string][]*record, len(job.records))
	for _, record := range job.records {
		key := job.buildKey(record)
		groups[key] = append(groups[key], record)
	}
	for _, group := range groups {
		first := group[0]
		conflictIndex := slices.IndexFunc(group, func(other *record) bool { return job.findDifference(first, other) >= 0 })
		if conflictIndex < 0 {
			for _, duplicate := range group[1:] {
				duplicate.isRejected = true
				job.result.DuplicateCount++
			}
			continue
		}
		for _, record := range group {
			other := first
			if job.findDifference(record, first) < 0 {
				other = group[conflictIndex]
			}
			job.rejectCell(record, job.findDifference(record, other),
				fmt.Sprintf("Row %d is the same entry with a different value here. Correct one of them, or leave it out.", other.row.Number))
		}
	}
	return nil
}

// buildKey joins the record's key fields, in lower case.
func (job *importJob) buildKey(record *record) string {
	var key strings.Builder
	for index, field := range job.fields {
		if field.isKey {
			key.WriteString(strings.ToLower(record.values[index]) + "\x00")
		}
	}
	return key.String()
}

// findDifference returns the index of the first non-key field in which the records differ, or -1.
func (job *importJob) findDifference(a, b *record) int {
	for index, field := range job.fields {
		if !field.isKey && a.values[index] != b.values[index] {
			return index
		}
	}
	return -1
}
