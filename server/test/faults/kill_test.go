package faults

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake"
	"ringside/server/dev/fake/script"
	"ringside/server/internal/openapi"
	"ringside/server/internal/provider"
	"ringside/server/test/testenv"
)

func TestKillDuringCallLosesOnlyThePartInProgress(t *testing.T) {
	t.Parallel()
	server, process := startServerProcess(t, processConfig{})
	rep := server.SignUp()
	callID := startLiveCall(rep)
	parts := fastDiscovery.SplitIntoParts()

	killProcess(t, process)
	server.RunInstance()

	actual := rep.WaitForFinalState(callID).Call
	assert.Equal(t, openapi.CallStateReady, actual.State)
	assert.Equal(t, new(openapi.EndReasonConnectionLost), actual.EndReason)
	assert.Len(t, rep.GetTranscript(callID).Segments, 29-len(parts[len(parts)-1].Segments))
	assert.Len(t, server.FakeCalls.GetHistory().HungUpDialogIDs, 1)
	assert.Equal(t, 1, server.FakeAnalyst.GetRequestCount())
}

func TestKillDuringCallKeepsPartWhoseEventWasNotStored(t *testing.T) {
	t.Parallel()
	server, process := startServerProcess(t, processConfig{})
	rep := server.SignUp()
	callID := startLiveCall(rep)
	killProcess(t, process)
	parts := fastDiscovery.SplitIntoParts()
	path := provider.BuildPartPath(provider.BuildCallPrefix(rep.User.ID, callID), len(parts)-1)
	require.NoError(t, fake.StorePart(t.Context(), server.FakeStore, path, script.Find(script.NumberDiscovery), parts[len(parts)-1]))

	server.RunInstance()

	assertAnalysedInFull(t, rep, callID)
}

func TestDeletedCallOfKilledInstanceIsStillHungUp(t *testing.T) {
	t.Parallel()
	server, process := startServerProcess(t, processConfig{})
	rep := server.SignUp()
	callID := startLiveCall(rep)
	killProcess(t, process)
	server.RunInstance()

	rep.Delete("/calls/%s", callID).RequireSuccess()

	server.WaitForPurges()
	assert.Len(t, server.FakeCalls.GetHistory().HungUpDialogIDs, 1)
	assert.Empty(t, server.ListObjectPaths())
}

func TestKillDuringTranscriptionLosesNothing(t *testing.T) {
	t.Parallel()
	server, process := startServerProcess(t, processConfig{TranscriberFailure: fake.FailureTimeout})
	rep := server.SignUp()
	callID := startLiveCall(rep)
	rep.HangUp(callID)
	server.WaitForPurges()
	waitForRunningTask(t, server, "transcribe_part")

	killProcess(t, process)
	server.RunInstance()

	assertAnalysedInFull(t, rep, callID)
}

func TestKillDuringAnalysisAnalysesOnce(t *testing.T) {
	t.Parallel()
	server, process := startServerProcess(t, processConfig{AnalystFailure: fake.FailureTimeout})
	rep := server.SignUp()
	callID := startLiveCall(rep)
	rep.HangUp(callID)
	waitForRunningTask(t, server, "analyse_call")

	killProcess(t, process)
	server.RunInstance()

	assertAnalysedInFull(t, rep, callID)
	assert.Equal(t, 1, server.FakeAnalyst.GetRequestCount())
	assert.Zero(t, server.FakeTranscriber.GetRequestCount())
}

func TestKillDuringLastAttemptFailsTheCall(t *testing.T) {
	t.Parallel()
	server, process := startServerProcess(t, processConfig{AnalystFailure: fake.FailureTimeout})
	rep := server.SignUp()
	callID := startLiveCall(rep)
	rep.HangUp(callID)
	waitForRunningTask(t, server, "analyse_call")
	killProcess(t, process)
	require.NoError(t, server.DB.Exec("UPDATE call_tasks SET attempt_count = 4 WHERE type = 'analyse_call'").Error)

	server.RunInstance()

	assert.True(t, rep.WaitForFinalState(callID).CanRetryAnalysis)
	assert.Zero(t, server.FakeAnalyst.GetRequestCount())
}

func TestSIGTERMRefusesNewCallsAndLetsLiveOnesFinish(t *testing.T) {
	t.Parallel()
	server, process := startServerProcess(t, processConfig{})
	rep, otherRep := server.SignUp(), server.SignUp()
	callID := startLiveCall(rep)

	require.NoError(t, process.Process.Signal(syscall.SIGTERM))

	testenv.WaitUntil(t, "the instance is not ready", func() bool {
		status, _ := getReadiness(t, server)
		return status == http.StatusServiceUnavailable
	})
	otherRep.Post(otherRep.NewStartCallInput(script.NumberDiscovery), "/calls").RequireError(openapi.ErrorCodeUnavailable)
	require.Equal(t, openapi.CallStateLive, rep.GetCall(callID).Call.State)
	assert.Equal(t, new(openapi.EndReasonHangup), rep.HangUp(callID).EndReason)
	require.NoError(t, process.Wait())
	server.RunInstance()
	assertAnalysedInFull(t, rep, callID)
}

func TestSIGTERMSchedulesTheRetryOfACanceledTask(t *testing.T) {
	t.Parallel()
	server, process := startServerProcess(t, processConfig{AnalystFailure: fake.FailureTimeout})
	rep := server.SignUp()
	rep.HangUp(startLiveCall(rep))
	waitForRunningTask(t, server, "analyse_call")

	require.NoError(t, process.Process.Signal(syscall.SIGTERM))
	require.NoError(t, process.Wait())

	assert.Equal(t, 1, server.CountRows("call_tasks WHERE type = 'analyse_call' AND attempt_id IS NULL"))
}
