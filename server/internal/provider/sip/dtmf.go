package sip

import (
	"context"
	"encoding/binary"
	"errors"
	"math/rand/v2"
	"strings"
	"time"

	"ringside/server/internal/media"
)

const (
	// dtmfDigits is indexed by RFC 4733 event code.
	dtmfDigits = "0123456789*#"

	dtmfFrameCount     = 8
	dtmfEndPacketCount = 3
	dtmfEndFlag        = 0x80
	dtmfVolume         = 10 // -10 dBm0
	dtmfPause          = 60 * time.Millisecond
)

func validateDigits(digits string) error {
	if strings.Trim(digits, dtmfDigits) != "" {
		return errors.New("DTMF digits must be among " + dtmfDigits)
	}
	return nil
}

// sendDigits sends each digit in real time as an RFC 4733 event of 160 ms.
func (l *trunkLeg) sendDigits(ctx context.Context, digits string) error {
	for _, digit := range digits {
		frame := media.Frame{SSRC: rand.Uint32()}
		for _, frame.Payload = range buildDTMFPayloads(byte(strings.IndexRune(dtmfDigits, digit))) {
			if err := l.writeDTMF(frame); err != nil {
				return err
			}
			frame.SequenceNumber++
			if err := media.Sleep(ctx, media.FrameDuration); err != nil {
				return err
			}
		}
		if err := media.Sleep(ctx, dtmfPause); err != nil {
			return err
		}
	}
	return nil
}

// buildDTMFPayloads returns the updates of one event. The last one, which ends
// it, is repeated in case of loss.
func buildDTMFPayloads(eventCode byte) [][]byte {
	var payloads [][]byte
	for packetNumber := 1; packetNumber < dtmfFrameCount+dtmfEndPacketCount; packetNumber++ {
		flags := byte(dtmfVolume)
		if packetNumber >= dtmfFrameCount {
			flags |= dtmfEndFlag
		}
		duration := uint16(min(packetNumber, dtmfFrameCount) * media.FrameSampleCount)
		payloads = append(payloads, binary.BigEndian.AppendUint16([]byte{eventCode, flags}, duration))
	}
	return payloads
}
