package faults

import (
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake"
	"ringside/server/dev/fake/script"
	"ringside/server/internal/provider"
)

func TestKillDuringCallKeepsPartWhoseEventWasNotStored(t *testing.T) {
	t.Parallel()
	server, process := startFakeProcess(t, processConfig{})
	rep := server.SignUp()
	callID := startDiscoveryCall(rep)
	killProcess(t, process)
	parts := fastDiscovery.SplitIntoParts()
	path := provider.BuildPartPath(provider.BuildCallPrefix(rep.User.ID, callID), len(parts)-1)
	require.NoError(t, fake.StorePart(t.Context(), server.FakeStore, path, script.Find(script.NumberDiscovery), parts[len(parts)-1]))

	server.RunInstance()

	assertDiscoveryCallIsAnalysed(t, rep, callID)
}

func TestDeletedCallOfKilledInstanceIsStillHungUp(t *testing.T) {
	t.Parallel()
	server, process := startFakeProcess(t, processConfig{})
	rep := server.SignUp()
	callID := startDiscoveryCall(rep)
	killProcess(t, process)
	server.RunInstance()

	rep.Delete("/calls/%s", callID).RequireSuccess()

	server.WaitForPurges()
	assert.Len(t, server.FakeCalls.GetHistory().HungUpDialogIDs, 1)
	assert.Empty(t, server.ListObjectPaths())
}

func TestKillDuringLastAttemptFailsTheCall(t *testing.T) {
	t.Parallel()
	server, process := startFakeProcess(t, processConfig{AnalystFailure: fake.FailureTimeout})
	rep := server.SignUp()
	callID := startDiscoveryCall(rep)
	rep.HangUp(callID)
	waitForRunningAnalysis(t, server)
	killProcess(t, process)
	require.NoError(t, server.DB.Exec("UPDATE call_tasks SET attempt_count = 4 WHERE type = 'analyse_call'").Error)

	server.RunInstance()

	assert.True(t, rep.WaitForFinalState(callID).CanRetryAnalysis)
	assert.Zero(t, server.FakeAnalyst.GetRequestCount())
}

func TestSIGTERMSchedulesTheRetryOfACanceledTask(t *testing.T) {
	t.Parallel()
	server, process := startFakeProcess(t, processConfig{AnalystFailure: fake.FailureTimeout})
	rep := server.SignUp()
	rep.HangUp(startDiscoveryCall(rep))
	waitForRunningAnalysis(t, server)

	require.NoError(t, process.Process.Signal(syscall.SIGTERM))
	requireCleanExit(t, process)

	assert.Equal(t, 1, server.CountRows("call_tasks WHERE type = 'analyse_call' AND attempt_id IS NULL"))
}
