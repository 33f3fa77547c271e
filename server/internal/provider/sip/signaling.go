package sip

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/emiago/sipgo/sip"

	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

// endReasons maps the final statuses that speak for the contact. Any other
// status is a failure of the trunk or of its settings.
var endReasons = map[int]model.EndReason{
	sip.StatusBusyHere:                   model.EndBusy,
	sip.StatusGlobalBusyEverywhere:       model.EndBusy,
	sip.StatusRequestTimeout:             model.EndNoAnswer,
	sip.StatusTemporarilyUnavailable:     model.EndNoAnswer,
	sip.StatusRequestTerminated:          model.EndNoAnswer,
	sip.StatusNotFound:                   model.EndRejected,
	sip.StatusGone:                       model.EndRejected,
	sip.StatusAddressIncomplete:          model.EndRejected,
	sip.StatusGlobalDecline:              model.EndRejected,
	sip.StatusGlobalDoesNotExistAnywhere: model.EndRejected,
	607:                                  model.EndRejected, // Unwanted, RFC 8197
	608:                                  model.EndRejected, // Rejected, RFC 8688
}

// runSignaling places the call and, once it has ended, clears it at the trunk.
// That can take long, so the call's EventEnded does not wait for it.
func (c *call) runSignaling(ctx context.Context) {
	invitation, response, err := c.inviteContact(ctx)
	if err != nil {
		c.failOnTrunkError(err)
		return
	}
	if !response.IsSuccess() {
		c.handleRefusal(response.StatusCode)
		return
	}

	dialog, err := invitation.acknowledgeAnswer(response)
	if err == nil {
		err = c.leg.applyFinalAnswer(response.Body())
	}
	if err != nil {
		c.failOnTrunkError(err)
	} else {
		c.handleAnswer(dialog)
	}

	<-c.ctx.Done()
	if c.hasReceivedBye.Load() {
		return
	}
	if err := c.trunk.sendBye(ctx, dialog); err != nil {
		slog.WarnContext(c.ctx, "SIP hang-up failed", "error", err)
	}
}

func (c *call) inviteContact(ctx context.Context) (*invitation, *sip.Response, error) {
	responseTimer := time.AfterFunc(c.timing.ResponseTimeout, func() {
		c.failOnTrunkError(fmt.Errorf("no response within %s", c.timing.ResponseTimeout))
	})
	defer responseTimer.Stop()
	answerTimer := time.AfterFunc(c.timing.AnswerTimeout, func() {
		c.end(provider.CallEnd{Reason: model.EndNoAnswer})
	})
	defer answerTimer.Stop()

	request, err := c.trunk.buildInvite(c.ctx, c.request.PhoneE164, c.id, c.localTag, c.leg.buildOffer())
	if err != nil {
		return nil, nil, err
	}
	c.contactHeader.Store(request.Contact().Clone())
	invitation, err := c.trunk.sendInvite(c.ctx, request)
	if err != nil {
		return nil, nil, err
	}
	response, err := invitation.waitForFinalResponse(ctx, c.ctx.Done(), func(provisional *sip.Response) {
		responseTimer.Stop()
		c.handleProvisional(provisional)
	})
	return invitation, response, err
}

// handleProvisional reports ringing only while there is no early media, since
// the app would play its own ringback over the trunk's audio.
func (c *call) handleProvisional(response *sip.Response) {
	if len(response.Body()) > 0 {
		if err := c.leg.applyAnswer(response.Body()); err != nil {
			slog.WarnContext(c.ctx, "early media is unusable", "error", err)
		}
	}
	if response.StatusCode != sip.StatusTrying && !c.leg.hasRemoteMedia() {
		c.ringingOnce.Do(func() { c.events.emit(provider.CallEvent{Type: provider.EventRinging}) })
	}
}

func (c *call) handleRefusal(status int) {
	if reason, ok := endReasons[status]; ok {
		c.end(provider.CallEnd{Reason: reason})
		return
	}
	c.failOnTrunkError(fmt.Errorf("trunk answered INVITE with status %d", status))
}

func (c *call) failOnTrunkError(err error) {
	if c.ctx.Err() == nil {
		slog.ErrorContext(c.ctx, "SIP call failed", "error", redactError(err))
	}
	c.end(provider.CallEnd{Failure: model.FailureProviderUnreachable})
}
