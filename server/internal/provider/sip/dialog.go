package sip

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"slices"

	"github.com/emiago/sipgo/sip"
)

// dialog is the state of an answered INVITE (RFC 3261, section 12). Unlike
// sipgo's dialog it can be stored, so that another instance can end the call.
type dialog struct {
	CallID       string   `json:"callId"`
	From         string   `json:"from"`
	To           string   `json:"to"`
	InviteCSeq   uint32   `json:"inviteCSeq"`
	RemoteTarget string   `json:"remoteTarget"`
	Routes       []string `json:"routes"`
	// Destination is the trunk node that answered, which acts as outbound proxy.
	Destination string `json:"destination"`
}

func newDialog(invite *sip.Request, answer *sip.Response) dialog {
	d := dialog{
		CallID:       invite.CallID().Value(),
		From:         invite.From().Value(),
		To:           invite.To().Value(),
		InviteCSeq:   invite.CSeq().SeqNo,
		RemoteTarget: invite.Recipient.String(),
		Destination:  answer.Source(),
	}
	if to := answer.To(); to != nil {
		d.To = to.Value()
	}
	if contact := answer.Contact(); contact != nil {
		d.RemoteTarget = contact.Address.String()
	}
	for _, route := range slices.Backward(answer.GetHeaders("Record-Route")) {
		d.Routes = append(d.Routes, route.Value())
	}
	return d
}

func (d dialog) encode() []byte {
	// Strings and integers always marshal.
	encoded, _ := json.Marshal(d)
	return encoded
}

func decodeDialog(encoded []byte) (dialog, error) {
	var d dialog
	if err := json.Unmarshal(encoded, &d); err != nil {
		return dialog{}, fmt.Errorf("decode SIP dialog: %w", err)
	}
	if d.CallID == "" || d.Destination == "" {
		return dialog{}, errors.New("decode SIP dialog: callId or destination is missing")
	}
	return d, nil
}

func (t *trunk) buildDialogRequest(d dialog, method sip.RequestMethod, cseq uint32) (*sip.Request, error) {
	var target sip.Uri
	if sip.ParseUri(d.RemoteTarget, &target) != nil {
		return nil, errors.New("remote target of the SIP dialog is not a URI")
	}
	request := sip.NewRequest(method, target)
	for _, route := range d.Routes {
		request.AppendHeader(sip.NewHeader("Route", route))
	}
	request.AppendHeader(sip.NewHeader("From", d.From))
	request.AppendHeader(sip.NewHeader("To", d.To))
	request.AppendHeader(new(sip.CallIDHeader(d.CallID)))
	request.AppendHeader(&sip.CSeqHeader{SeqNo: cseq, MethodName: method})
	request.SetDestination(d.Destination)
	t.setTransport(request)
	return request, nil
}

// sendAck acknowledges a 2xx response, repeating the credentials of invite.
func (t *trunk) sendAck(invite *sip.Request, d dialog) error {
	ack, err := t.buildDialogRequest(d, sip.ACK, d.InviteCSeq)
	if err != nil {
		return err
	}
	sip.CopyHeaders("Authorization", invite, ack)
	sip.CopyHeaders("Proxy-Authorization", invite, ack)
	return t.client.WriteRequest(ack)
}

// sendBye ends the dialog. One that the trunk has already ended is no error.
func (t *trunk) sendBye(ctx context.Context, d dialog) error {
	bye, err := t.buildDialogRequest(d, sip.BYE, d.InviteCSeq+1)
	if err != nil {
		return err
	}
	response, err := t.client.Do(ctx, bye)
	for challengeCount := 0; err == nil && t.canAnswerChallenge(response, challengeCount); challengeCount++ {
		bye = bye.Clone()
		response, err = t.client.DoDigestAuth(ctx, bye, response, t.getCredentials())
	}
	if err != nil {
		return fmt.Errorf("send BYE: %w", redactError(err))
	}
	if !response.IsSuccess() && response.StatusCode != sip.StatusCallTransactionDoesNotExists {
		return fmt.Errorf("trunk answered BYE with status %d", response.StatusCode)
	}
	return nil
}
