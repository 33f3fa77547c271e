package faults

import (
	"errors"
	"flag"
	"log"
	"os"
	"testing"
	"time"

	"ringside/server/test/testserver"
)

// parallelTestCount does not follow the number of cores: the tests mostly wait
// for audio in real time, and more of them would exhaust PostgreSQL's default
// of 100 connections.
const parallelTestCount = "4"

func TestMain(m *testing.M) {
	if encodedConfig := os.Getenv(processConfigVariable); encodedConfig != "" {
		if err := runFakeProcess(encodedConfig); err != nil {
			log.Fatal(err)
		}
		return
	}
	// These are defaults, which the command line overrides.
	err := errors.Join(flag.Set("rapid.seed", "20270110"), flag.Set("rapid.checks", "40"), flag.Set("test.parallel", parallelTestCount))
	if err != nil {
		log.Fatal(err)
	}
	if binaryDirectory, err = os.MkdirTemp("", "ringside-faults-"); err != nil {
		log.Fatal(err)
	}
	defer os.RemoveAll(binaryDirectory)
	m.Run()
}

// shortenRecovery makes a dead instance's calls and tasks due within seconds.
func shortenRecovery(config *testserver.Config) {
	config.Settings.Calls.LeaseDuration = 3 * time.Second
	config.Settings.Analysis.StallTimeout = 2 * time.Second
}
