package apitest

import (
	"bytes"
	"log"
	"testing"
)

// CaptureLog redirects the process's log to the returned buffer until the test ends. Read the
// buffer only while no other goroutine logs.
func CaptureLog(t testing.TB) *bytes.Buffer {
	var buffer bytes.Buffer
	previousOutput := log.Writer()
	log.SetOutput(&buffer)
	t.Cleanup(func() { log.SetOutput(previousOutput) })
	return &buffer
}
