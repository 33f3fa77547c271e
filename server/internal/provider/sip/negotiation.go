package sip

import (
	"bytes"
	"errors"

	"github.com/pion/sdp/v3"
)

var answerDirections = map[sdp.Direction]sdp.Direction{
	sdp.DirectionSendRecv: sdp.DirectionSendRecv,
	sdp.DirectionSendOnly: sdp.DirectionRecvOnly,
	sdp.DirectionRecvOnly: sdp.DirectionSendOnly,
	sdp.DirectionInactive: sdp.DirectionInactive,
}

func (l *trunkLeg) buildOffer() []byte {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.formatLocalSDP(l.local)
}

// answerOffer applies the trunk's offer. An error leaves the leg unchanged.
func (l *trunkLeg) answerOffer(offerSDP []byte) ([]byte, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if err := l.setRemote(offerSDP); err != nil {
		return nil, err
	}
	answer := l.local
	answer.codecs = l.remote.codecs[:1]
	answer.dtmfPayloadType = l.remote.dtmfPayloadType
	answer.direction = answerDirections[l.remote.direction]
	answer.cryptoTag = l.remote.cryptoTag
	return l.formatLocalSDP(answer), nil
}

// applyAnswer applies the trunk's answer. An error leaves the leg unchanged.
func (l *trunkLeg) applyAnswer(answerSDP []byte) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.setRemote(answerSDP)
}

// applyFinalAnswer accepts a 200 without SDP when early media has supplied it.
func (l *trunkLeg) applyFinalAnswer(answerSDP []byte) error {
	if len(answerSDP) == 0 && l.hasRemoteMedia() {
		return nil
	}
	return l.applyAnswer(answerSDP)
}

func (l *trunkLeg) hasRemoteMedia() bool {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.remote.address.IsValid()
}

func (l *trunkLeg) formatLocalSDP(stream audioStream) []byte {
	l.sdpVersion++
	return stream.formatSDP(l.sdpSessionID, l.sdpVersion)
}

func (l *trunkLeg) setRemote(body []byte) error {
	remote, err := parseAudioStream(body)
	if err != nil {
		return err
	}
	if l.local.srtpKey != nil {
		if remote.srtpKey == nil {
			return errors.New("SDP has no " + cryptoSuite + " key, and SRTP is required over TLS")
		}
		// An unchanged key keeps its context, which holds the rollover counter.
		if !bytes.Equal(remote.srtpKey, l.remote.srtpKey) {
			decrypter, err := newSRTPContext(remote.srtpKey)
			if err != nil {
				return err
			}
			l.decrypter = decrypter
		}
	}
	l.remote = remote
	return nil
}
