package media

const (
	// maxDrift is how many samples a frame may lie from the clock: 1 s.
	maxDrift = SampleRate
	// driftConfirmation is how long drift lasts before the anchor moves: 500 ms.
	// Frames that a stalled network delivers in a burst catch up sooner.
	driftConfirmation = SampleRate / 2
)

// aligner maps one channel's RTP timestamps to positions on the recording's
// timeline, in samples. It anchors them to the monotonic clock, and does so
// again when the SSRC changes or the timestamps drift from the clock.
type aligner struct {
	isAnchored      bool
	ssrc            uint32
	anchorTimestamp uint32
	anchorPosition  int

	isDrifting bool
	driftStart int
}

// findPosition returns a position within maxDrift of clockPosition, which is
// the position at which frame arrived.
func (a *aligner) findPosition(frame Frame, clockPosition int) int {
	position := a.anchorPosition + int(int32(frame.Timestamp-a.anchorTimestamp))
	drift := max(position-clockPosition, clockPosition-position)
	if drift < maxDrift/2 {
		a.isDrifting = false
	} else if drift > maxDrift && !a.isDrifting {
		a.isDrifting, a.driftStart = true, clockPosition
	}

	isDriftConfirmed := a.isDrifting && clockPosition-a.driftStart >= driftConfirmation
	if !a.isAnchored || frame.SSRC != a.ssrc || isDriftConfirmed {
		*a = aligner{isAnchored: true, ssrc: frame.SSRC, anchorTimestamp: frame.Timestamp, anchorPosition: clockPosition}
		return clockPosition
	}
	if drift > maxDrift {
		return clockPosition
	}
	return position
}
