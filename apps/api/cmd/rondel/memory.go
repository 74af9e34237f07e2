package main

import (
	"os"
	"runtime/debug"
)

const (
	// The live heap is a few megabytes, so Go's default of 100 would collect many times a second.
	defaultGCPercent = 400
	// The limit is soft: an MRP run or an import that needs more memory gets it.
	defaultMemoryLimitBytes = 120 << 20
)

// configureGarbageCollector sets the defaults of GOGC and GOMEMLIMIT.
func configureGarbageCollector() {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	if os.Getenv("GOMEMLIMIT") == "" {
		debug.SetMemoryLimit(defaultMemoryLimitBytes)
	}
}
