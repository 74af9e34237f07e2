package project

import (
	"maps"
	"slices"
	"strings"
	"unicode/utf8"

	"rondel/internal/apperror"
	"rondel/internal/model"
)

const maxDataKeyLength = 200

// replaceData sets the node's data fields to the trimmed keys and values of data. The keys in
// orderedKeys come first.
func replaceData(node *model.Node, data map[string]string, orderedKeys []string) error {
	trimmed := make(map[string]string, len(data))
	for key, value := range data {
		key = strings.TrimSpace(key)
		if key == "" || utf8.RuneCountInString(key) > maxDataKeyLength {
			return apperror.NewInvalidField("data", "Give each field a name of at most 200 characters.")
		}
		if _, isDuplicate := trimmed[key]; isDuplicate {
			return apperror.NewInvalidField("data", "Give each field a different name.")
		}
		trimmed[key] = strings.TrimSpace(value)
	}
	node.Data, node.DataKeys = trimmed, orderDataKeys(slices.Concat(orderedKeys, node.DataKeys), trimmed)
	return nil
}

// orderDataKeys returns the keys of data: those in knownKeys in that order, then the others sorted.
func orderDataKeys(knownKeys []string, data map[string]string) []string {
	keys := make([]string, 0, len(data))
	for _, key := range slices.Concat(knownKeys, slices.Sorted(maps.Keys(data))) {
		if _, isPresent := data[key]; isPresent && !slices.Contains(keys, key) {
			keys = append(keys, key)
		}
	}
	return keys
}

// describeDataChanges returns one history entry per added, changed or removed data field.
func describeDataChanges(before, after model.Node) []model.AuditEntry {
	var entries []model.AuditEntry
	for _, key := range before.DataKeys {
		if _, isKept := after.Data[key]; !isKept {
			entries = append(entries, model.AuditEntry{Action: model.AuditRemoved, Field: new("data"), Before: formatDataField(before, key)})
		}
	}
	for _, key := range after.DataKeys {
		entry := model.AuditEntry{Action: model.AuditAdded, Field: new("data"), After: formatDataField(after, key)}
		if previousValue, isKnown := before.Data[key]; isKnown {
			if previousValue == after.Data[key] {
				continue
			}
			entry.Action, entry.Before = model.AuditUpdated, formatDataField(before, key)
		}
		entries = append(entries, entry)
	}
	return entries
}

func formatDataField(node model.Node, key string) *string {
	if node.Data[key] == "" {
		return &key
	}
	return new(key + ": " + node.Data[key])
}
