package calls

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/apperror"
	"ringside/server/internal/provider"
)

const (
	commandTimeout     = 8 * time.Second
	pollRequestTimeout = time.Second
)

var errCommandFailed = apperror.New(apperror.Unavailable, "the instance that carries the call did not complete the command")

type commandType string

const (
	commandPoll         commandType = "poll"
	commandSendDigits   commandType = "send_digits"
	commandRestartMedia commandType = "restart_media"
	commandPlayNotice   commandType = "play_notice"
)

// command is an operation for the instance that carries a call.
type command struct {
	Type     commandType `json:"type"`
	CallID   uuid.UUID   `json:"callId"`
	Argument string      `json:"argument,omitempty"`
}

type reply struct {
	Result string          `json:"result,omitempty"`
	Error  *apperror.Error `json:"error,omitempty"`
}

// message is what one instance publishes to another: a command or its reply.
type message struct {
	RequestID uuid.UUID `json:"requestId"`
	SenderID  uuid.UUID `json:"senderId"`
	Command   *command  `json:"command,omitempty"`
	Reply     reply     `json:"reply"`
}

// requestPoll has the carrying instance follow a committed change at once. If
// the request is lost, that instance's next poll finds the change.
func (s *Service) requestPoll(ctx context.Context, callID uuid.UUID) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), pollRequestTimeout)
	defer cancel()
	_, err := s.sendCommand(ctx, command{Type: commandPoll, CallID: callID})
	if err != nil && !apperror.HasCode(err, apperror.CallNotActive) {
		slog.WarnContext(ctx, "poll request failed", "error", err)
	}
}

// sendCommand runs request on the instance that carries the call.
func (s *Service) sendCommand(ctx context.Context, request command) (string, error) {
	ctx, cancel := context.WithTimeout(ctx, commandTimeout)
	defer cancel()
	var response reply
	var err error
	if s.liveCalls.findCall(request.CallID) != nil {
		response = s.runCommand(ctx, request)
	} else if response, err = s.forwardCommand(ctx, request); err != nil {
		return "", err
	}
	if response.Error != nil {
		return "", response.Error
	}
	return response.Result, nil
}

func (s *Service) forwardCommand(ctx context.Context, request command) (reply, error) {
	var lease callLease
	err := selectLease(s.DB.WithContext(ctx), request.CallID).Select("instance_id").Take(&lease).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return reply{}, errCallNotActive
	}
	if err != nil {
		return reply{}, err
	}
	requestID, replies := uuid.New(), make(chan reply, 1)
	s.pendingReplies.Store(requestID, replies)
	defer s.pendingReplies.Delete(requestID)
	if !s.publishMessage(ctx, lease.InstanceID, message{RequestID: requestID, SenderID: s.InstanceID, Command: &request}) {
		return reply{}, errCommandFailed
	}
	select {
	case response := <-replies:
		return response, nil
	case <-ctx.Done():
		return reply{}, errCommandFailed
	}
}

func (s *Service) getChannelName(instanceID uuid.UUID) string {
	return s.Namespace + ":calls:" + instanceID.String()
}

// publishMessage reports whether the instance was subscribed.
func (s *Service) publishMessage(ctx context.Context, instanceID uuid.UUID, content message) bool {
	var receiverCount int64
	encoded, err := json.Marshal(content)
	if err == nil {
		receiverCount, err = s.Redis.Publish(ctx, s.getChannelName(instanceID), encoded).Result()
	}
	if err != nil {
		slog.WarnContext(ctx, "call message not published", "error", err)
	}
	return receiverCount > 0
}

func (s *Service) receiveCommands(ctx context.Context) {
	subscription := s.Redis.Subscribe(ctx, s.getChannelName(s.InstanceID))
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	var group sync.WaitGroup
	defer group.Wait()
	for received := range subscription.Channel() {
		var content message
		if err := json.Unmarshal([]byte(received.Payload), &content); err != nil {
			slog.WarnContext(ctx, "malformed call message", "error", err)
		} else if content.Command != nil {
			group.Go(func() { s.answerCommand(ctx, content) })
		} else if replies, isPending := s.pendingReplies.LoadAndDelete(content.RequestID); isPending {
			replies.(chan reply) <- content.Reply
		}
	}
}

func (s *Service) answerCommand(ctx context.Context, request message) {
	ctx, cancel := context.WithTimeout(ctx, commandTimeout)
	defer cancel()
	s.publishMessage(ctx, request.SenderID, message{RequestID: request.RequestID, Reply: s.runCommand(ctx, *request.Command)})
}

func (s *Service) runCommand(ctx context.Context, request command) reply {
	live := s.liveCalls.findCall(request.CallID)
	if live == nil {
		return reply{Error: errCallNotActive}
	}
	providerCallID, _ := live.getProviderCallID()
	var result string
	var err error
	switch request.Type {
	case commandPoll:
		s.pollCall(ctx, live)
	case commandSendDigits:
		err = s.Provider.SendDigits(ctx, providerCallID, request.Argument)
	case commandRestartMedia:
		result, err = s.Provider.RestartMedia(ctx, providerCallID, request.Argument)
	case commandPlayNotice:
		err = s.Provider.PlayNotice(ctx, providerCallID)
	}
	switch {
	case err == nil:
		return reply{Result: result}
	case errors.Is(err, provider.ErrCallNotFound):
		return reply{Error: errCallNotActive}
	case errors.Is(err, provider.ErrInvalidOffer):
		return reply{Error: errInvalidOffer}
	default:
		slog.WarnContext(live.ctx, "provider command failed", "command", request.Type, "error", err)
		return reply{Error: errCommandFailed}
	}
}
