//go:build interop

package interop

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ringside/server/dev/softphone"
	"ringside/server/internal/media"
	"ringside/server/internal/openapi"
	"ringside/server/internal/provider/sip"
	"ringside/server/test/testserver"
	"ringside/server/test/testtrunk"
)

// startSIPp plays the trunk for one call. It exits cleanly only if the server's
// messages match the scenario.
func startSIPp(t *testing.T, scenario string) (*process, sip.Config) {
	t.Helper()
	port := findFreePorts()
	sipp := startProcess(t, "sipp", "-sf", "testdata/"+scenario, "-m", "1", "-nostdin",
		"-i", "127.0.0.1", "-bind_local", "-p", fmt.Sprint(port), "-ci", "127.0.0.1", "-cp", fmt.Sprint(port+1),
		"-mi", "127.0.0.1", "-mp", fmt.Sprint(findFreePorts()))
	return sipp, testtrunk.BuildConfig(sip.TransportUDP, port)
}

func startSoftphone(t *testing.T) *softphone.Phone {
	t.Helper()
	return testserver.StartSoftphone(t, func(media.Frame) {})
}

func TestSIPpAcceptsDigestAuthentication(t *testing.T) {
	sipp, trunk := startSIPp(t, "authentication.xml")
	rep := startServer(t, trunk, sip.DefaultTiming())

	rep.HangUp(placeRecordedCall(t, rep, startSoftphone(t)))

	sipp.requireCleanExit()
}

func TestSIPpRejectionOfWrongPasswordFailsCall(t *testing.T) {
	sipp, trunk := startSIPp(t, "authentication.xml")
	trunk.Password = "wrong"
	rep := startServer(t, trunk, sip.DefaultTiming())

	detail := waitForResult(t, rep, rep.StartCallFromPhone(startSoftphone(t), contactNumber))

	assert.Equal(t, new(openapi.FailureReasonProviderUnreachable), detail.Call.FailureReason)
	sipp.requireCleanExit()
}

func TestSIPpLeavesCallUnanswered(t *testing.T) {
	for scenario, expected := range map[string]openapi.EndReason{
		"busy.xml":      openapi.EndReasonBusy,
		"no_answer.xml": openapi.EndReasonNoAnswer,
	} {
		t.Run(scenario, func(t *testing.T) {
			sipp, trunk := startSIPp(t, scenario)
			timing := sip.DefaultTiming()
			timing.AnswerTimeout = 5 * time.Second
			rep := startServer(t, trunk, timing)

			detail := waitForResult(t, rep, rep.StartCallFromPhone(startSoftphone(t), contactNumber))

			assert.Equal(t, openapi.CallStatusUnanswered, detail.Call.Status)
			assert.Equal(t, &expected, detail.Call.EndReason)
			sipp.requireCleanExit()
		})
	}
}
