//go:build interop

// Package interop calls independent SIP and WebRTC implementations through the
// whole server. It needs chromium, baresip, sipp, pocketsphinx_batch, flite and sox.
package interop

import (
	"fmt"
	"math/rand/v2"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// waitTimeout allows for speech recognition on a loaded machine.
const waitTimeout = 4 * time.Minute

// process is a program that runs until it exits or the test ends.
type process struct {
	t       *testing.T
	logPath string
	exited  chan struct{}
	exitErr error
}

// startProcess prints the program's output if the test fails.
func startProcess(t *testing.T, name string, arguments ...string) *process {
	t.Helper()
	p := &process{t: t, logPath: filepath.Join(t.TempDir(), "output.log"), exited: make(chan struct{})}
	output, err := os.Create(p.logPath)
	require.NoError(t, err)
	defer output.Close()
	command := exec.Command(name, arguments...)
	command.Stdout, command.Stderr = output, output
	command.SysProcAttr = &syscall.SysProcAttr{Setpgid: true, Pdeathsig: syscall.SIGKILL}
	require.NoError(t, command.Start())
	go func() {
		p.exitErr = command.Wait()
		close(p.exited)
	}()
	t.Cleanup(func() {
		// The process group includes Chromium's child processes.
		_ = syscall.Kill(-command.Process.Pid, syscall.SIGKILL)
		<-p.exited
		if t.Failed() {
			t.Logf("output of %s:\n%s", name, p.readLog())
		}
	})
	return p
}

func (p *process) readLog() string {
	output, err := os.ReadFile(p.logPath)
	require.NoError(p.t, err)
	return string(output)
}

func (p *process) requireCleanExit() {
	p.t.Helper()
	select {
	case <-p.exited:
		require.NoError(p.t, p.exitErr)
	case <-time.After(waitTimeout):
		p.t.Fatalf("process did not exit within %s", waitTimeout)
	}
}

// waitUntil is testenv.WaitUntil with a longer timeout and slower polling, which
// leaves the CPU to the audio.
func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(250 * time.Millisecond) {
		require.True(t, time.Now().Before(deadline), "timed out after %s waiting until %s", waitTimeout, description)
	}
}

// findFreePorts returns the first of four consecutive ports that are free for
// UDP and TCP. They lie below the ephemeral range, so they stay free.
func findFreePorts() uint16 {
	for {
		port := 20000 + 4*rand.N[uint16](2500)
		if isPortFree(port) && isPortFree(port+1) && isPortFree(port+2) && isPortFree(port+3) {
			return port
		}
	}
}

func isPortFree(port uint16) bool {
	address := fmt.Sprintf("127.0.0.1:%d", port)
	socket, err := net.ListenPacket("udp4", address)
	if err != nil {
		return false
	}
	defer socket.Close()
	listener, err := net.Listen("tcp4", address)
	return err == nil && listener.Close() == nil
}
