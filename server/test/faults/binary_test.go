package faults

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"runtime/debug"
	"slices"
	"sync"
)

const serverSourceDirectory = "../../cmd/server"

// binaryDirectory is a temporary directory that TestMain owns.
var binaryDirectory string

// buildServerBinary compiles cmd/server and returns the path of the executable.
var buildServerBinary = sync.OnceValues(func() (string, error) {
	// Reading the directory makes go test's cache depend on its files.
	if _, err := os.ReadDir(serverSourceDirectory); err != nil {
		return "", err
	}
	path := filepath.Join(binaryDirectory, "server")
	// With the test's own -race, the build reuses the test's compiled packages.
	build := exec.Command("go", "build", fmt.Sprintf("-race=%t", isRaceDetectorOn()), "-buildvcs=false", "-o", path, serverSourceDirectory)
	if output, err := build.CombinedOutput(); err != nil {
		return "", fmt.Errorf("build cmd/server: %w: %s", err, output)
	}
	return path, nil
})

func isRaceDetectorOn() bool {
	info, hasInfo := debug.ReadBuildInfo()
	return hasInfo && slices.Contains(info.Settings, debug.BuildSetting{Key: "-race", Value: "true"})
}
