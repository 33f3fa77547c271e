package sip

import (
	"log/slog"
	"time"

	"github.com/emiago/sipgo/sip"

	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

// handleRequest answers every request from the network. Only OPTIONS is
// accepted outside the dialog of a call that this instance placed.
func (p *Provider) handleRequest(request *sip.Request, transaction sip.ServerTransaction) {
	call := p.findDialogCall(request)
	switch {
	case request.Method == sip.OPTIONS:
		sendResponse(transaction, buildResponse(request, sip.StatusOK, "OK"))
	case call != nil:
		call.handleRequest(request, transaction)
	case request.IsAck():
	case request.IsInvite() && getToTag(request) == "":
		sendResponse(transaction, buildResponse(request, sip.StatusForbidden, "Forbidden"))
	default:
		sendResponse(transaction, buildResponse(request, sip.StatusCallTransactionDoesNotExists, "Call Does Not Exist"))
	}
}

// findDialogCall requires the local tag, which only the trunk has seen.
func (p *Provider) findDialogCall(request *sip.Request) *call {
	if request.CallID() == nil {
		return nil
	}
	call := p.findCall(request.CallID().Value())
	if call == nil || call.localTag != getToTag(request) {
		return nil
	}
	return call
}

func (c *call) handleRequest(request *sip.Request, transaction sip.ServerTransaction) {
	switch request.Method {
	case sip.BYE:
		c.hasReceivedBye.Store(true)
		c.end(provider.CallEnd{Reason: model.EndHangup})
		sendResponse(transaction, buildResponse(request, sip.StatusOK, "OK"))
	case sip.INVITE, sip.UPDATE:
		response := c.renegotiate(request)
		sendResponse(transaction, response)
		if request.IsInvite() && response.IsSuccess() {
			c.retransmitUntilAck(transaction, response)
		}
	case sip.ACK:
		c.handleAck(request)
	default:
		sendResponse(transaction, buildResponse(request, sip.StatusMethodNotAllowed, "Method Not Allowed"))
	}
}

// renegotiate returns the response to a re-INVITE or an UPDATE. A re-INVITE
// without SDP gets an offer, which its ACK answers.
func (c *call) renegotiate(request *sip.Request) *sip.Response {
	var body []byte
	if len(request.Body()) > 0 {
		var err error
		if body, err = c.leg.answerOffer(request.Body()); err != nil {
			slog.WarnContext(c.ctx, "refused the trunk's SDP offer", "error", err)
			return buildResponse(request, sip.StatusNotAcceptableHere, "Not Acceptable Here")
		}
	} else if request.IsInvite() {
		body = c.leg.buildOffer()
	}
	response := buildResponse(request, sip.StatusOK, "OK")
	response.AppendHeader(c.contactHeader.Load().Clone())
	if body != nil {
		response.AppendHeader(sip.NewHeader("Content-Type", sdpContentType))
		response.SetBody(body)
	}
	return response
}

// retransmitUntilAck follows RFC 3261, section 13.3.1.4.
func (c *call) retransmitUntilAck(transaction sip.ServerTransaction, response *sip.Response) {
	for interval := sip.T1; ; interval = min(2*interval, sip.T2) {
		select {
		case ack := <-transaction.Acks():
			c.handleAck(ack)
		case <-time.After(interval):
		case <-transaction.Done():
			return
		case <-c.ctx.Done():
			return
		}
		if c.acknowledgedCSeq.Load() >= int64(response.CSeq().SeqNo) {
			return
		}
		sendResponse(transaction, response)
	}
}

func (c *call) handleAck(ack *sip.Request) {
	c.acknowledgedCSeq.Store(int64(ack.CSeq().SeqNo))
	if len(ack.Body()) == 0 {
		return
	}
	if err := c.leg.applyAnswer(ack.Body()); err != nil {
		slog.WarnContext(c.ctx, "ignored the SDP answer in the trunk's ACK", "error", err)
	}
}

func getToTag(request *sip.Request) string {
	if request.To() == nil {
		return ""
	}
	tag, _ := request.To().Params.Get("tag")
	return tag
}

func buildResponse(request *sip.Request, status int, reason string) *sip.Response {
	response := sip.NewResponseFromRequest(request, status, reason, nil)
	response.AppendHeader(sip.NewHeader("Allow", allowedMethods))
	return response
}

// sendResponse ignores a transport error, after which the peer retransmits.
func sendResponse(transaction sip.ServerTransaction, response *sip.Response) {
	_ = transaction.Respond(response)
}
