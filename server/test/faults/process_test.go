package faults

import (
	"os/exec"
	"testing"

	"github.com/stretchr/testify/require"

	"ringside/server/test/testenv"
)

func killProcess(t *testing.T, process *exec.Cmd) {
	t.Helper()
	require.NoError(t, process.Process.Kill())
	require.ErrorContains(t, process.Wait(), "signal: killed")
}

func requireCleanExit(t *testing.T, process *exec.Cmd) {
	t.Helper()
	result := make(chan error, 1)
	go func() { result <- process.Wait() }()
	testenv.WaitUntil(t, "the process exits", func() bool { return len(result) > 0 })
	require.NoError(t, <-result)
}
