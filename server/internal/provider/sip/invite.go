package sip

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/emiago/sipgo"
	"github.com/emiago/sipgo/sip"
)

// invitation drives an INVITE to its final response. sipgo's WaitAnswer cannot
// do this: it gives up after 11 responses and ignores a 200 that crosses a CANCEL.
type invitation struct {
	trunk       *trunk
	request     *sip.Request
	transaction sip.ClientTransaction
}

// buildInvite returns an INVITE whose Contact is the address from which it will
// be sent. It connects to the trunk if the transport needs that.
func (t *trunk) buildInvite(ctx context.Context, phoneE164, callID, fromTag string, offerSDP []byte) (*sip.Request, error) {
	request := t.buildRequest(sip.INVITE, phoneE164, fromTag)
	request.AppendHeader(new(sip.CallIDHeader(callID)))
	request.AppendHeader(sip.NewHeader("Allow", allowedMethods))
	request.AppendHeader(sip.NewHeader("Content-Type", sdpContentType))
	request.SetBody(offerSDP)
	if err := sipgo.ClientRequestBuild(t.client, request); err != nil {
		return nil, err
	}
	connection, err := t.client.TransportLayer().ClientRequestConnection(ctx, request)
	if err != nil {
		return nil, fmt.Errorf("connect to trunk: %w", err)
	}
	via := request.Via()
	request.AppendHeader(&sip.ContactHeader{Address: t.buildURI(t.config.CallerID, via.Host, via.Port)})
	// TryClose releases this reference; the connection stays in sipgo's pool.
	_, err = connection.TryClose()
	return request, err
}

func (t *trunk) sendInvite(ctx context.Context, request *sip.Request) (*invitation, error) {
	transaction, err := t.client.TransactionRequest(ctx, request)
	if err != nil {
		return nil, fmt.Errorf("send INVITE: %w", err)
	}
	return &invitation{trunk: t, request: request, transaction: transaction}, nil
}

// waitForFinalResponse answers digest challenges and passes provisional
// responses to onProvisional. Once hangUp is closed it sends CANCEL, as soon as
// a provisional response permits that, and still returns the final response.
func (i *invitation) waitForFinalResponse(
	ctx context.Context, hangUp <-chan struct{}, onProvisional func(*sip.Response),
) (*sip.Response, error) {
	var cancelGroup sync.WaitGroup
	defer cancelGroup.Wait()
	ctx, stop := context.WithCancel(ctx)
	defer stop()

	var provisional *sip.Response
	var cancelTimeout <-chan time.Time
	isHungUp, challengeCount := false, 0
	for {
		if isHungUp && provisional != nil && cancelTimeout == nil {
			request := buildCancel(i.request, provisional.Source())
			// The INVITE's final response decides, whatever answers the CANCEL.
			cancelGroup.Go(func() { _, _ = i.trunk.client.Do(ctx, request) })
			cancelTimeout = time.After(sip.Timer_B)
		}
		select {
		case <-hangUp:
			isHungUp, hangUp = true, nil
		case response := <-i.transaction.Responses():
			if response.IsProvisional() {
				provisional = response
				onProvisional(response)
				continue
			}
			if isHungUp || !i.trunk.canAnswerChallenge(response, challengeCount) {
				return response, nil
			}
			provisional = nil
			challengeCount++
			if err := i.answerChallenge(ctx, response); err != nil {
				return nil, err
			}
		case <-i.transaction.Done():
			return nil, fmt.Errorf("INVITE got no final response: %w", i.transaction.Err())
		case <-cancelTimeout:
			i.transaction.Terminate()
			return nil, errors.New("INVITE got no final response after CANCEL")
		case <-ctx.Done():
			i.transaction.Terminate()
			return nil, ctx.Err()
		}
	}
}

func (i *invitation) answerChallenge(ctx context.Context, challenge *sip.Response) error {
	request := i.request.Clone()
	// The nonce is valid only on the trunk node that issued it.
	request.SetDestination(challenge.Source())
	transaction, err := i.trunk.client.TransactionDigestAuth(ctx, request, challenge, i.trunk.getCredentials())
	if err != nil {
		return fmt.Errorf("answer digest challenge: %w", err)
	}
	i.request, i.transaction = request, transaction
	return nil
}

// acknowledgeAnswer sends ACK for answer and for each retransmission of it.
func (i *invitation) acknowledgeAnswer(answer *sip.Response) (dialog, error) {
	d := newDialog(i.request, answer)
	request := i.request.Clone()
	i.transaction.OnRetransmission(func(*sip.Response) {
		// After a failed ACK the trunk retransmits again.
		_ = i.trunk.sendAck(request.Clone(), d)
	})
	return d, i.trunk.sendAck(i.request, d)
}

func buildCancel(invite *sip.Request, destination string) *sip.Request {
	request := sip.NewRequest(sip.CANCEL, invite.Recipient)
	for _, name := range []string{"Via", "From", "To", "Call-ID"} {
		sip.CopyHeaders(name, invite, request)
	}
	request.AppendHeader(&sip.CSeqHeader{SeqNo: invite.CSeq().SeqNo, MethodName: sip.CANCEL})
	request.SetTransport(invite.Transport())
	request.SetDestination(destination)
	return request
}
