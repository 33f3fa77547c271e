package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	enqueueTimeout = 2 * time.Second
	listPageSize   = 1000
)

// Client enqueues and deletes tasks.
type Client struct {
	client      *asynq.Client
	inspector   *asynq.Inspector
	namespace   string
	retryDelays []time.Duration
}

// NewClient returns a Client whose queue names start with namespace. A failed
// task is retried once after each of retryDelays.
func NewClient(redisClient redis.UniversalClient, namespace string, retryDelays []time.Duration) *Client {
	return &Client{
		client:      asynq.NewClientFromRedisClient(redisClient),
		inspector:   asynq.NewInspectorFromRedisClient(redisClient),
		namespace:   namespace,
		retryDelays: retryDelays,
	}
}

// GetQueueName returns the name of queue in Redis.
func (c *Client) GetQueueName(queue Queue) string {
	return c.namespace + ":" + string(queue)
}

// GetRetryDelay returns the delay that follows failed attempt number attempt,
// counted from 1, and false when no retry remains.
func (c *Client) GetRetryDelay(attempt int) (time.Duration, bool) {
	if attempt > len(c.retryDelays) {
		return 0, false
	}
	return c.retryDelays[attempt-1], true
}

// Enqueue schedules task. Call it after the transaction that records the work
// has committed. A failure is only logged, because a periodic sweep finds the
// work in PostgreSQL and enqueues it again.
func (c *Client) Enqueue(ctx context.Context, task Task) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), enqueueTimeout)
	defer cancel()
	if err := c.enqueueTask(ctx, task); err != nil {
		slog.WarnContext(ctx, "enqueue failed", "task", task.Type.Name, "subject_id", task.SubjectID, "error", err)
	}
}

func (c *Client) enqueueTask(ctx context.Context, task Task) error {
	payload, err := json.Marshal(task.Payload)
	if err != nil {
		return err
	}
	retryCount := len(c.retryDelays)
	if task.Type.CountsOwnAttempts {
		retryCount = 0
	}
	_, err = c.client.EnqueueContext(ctx, asynq.NewTask(task.Type.Name, payload),
		asynq.Queue(c.GetQueueName(task.Type.Queue)), asynq.MaxRetry(retryCount), asynq.ProcessIn(task.Delay))
	return err
}

// DeleteTasks removes every waiting task whose payload matches.
func (c *Client) DeleteTasks(matches func(Payload) bool) error {
	for _, queue := range Queues {
		tasks, err := c.listWaitingTasks(c.GetQueueName(queue))
		if err != nil {
			return fmt.Errorf("list tasks of queue %s: %w", queue, err)
		}
		for _, task := range tasks {
			var payload Payload
			if json.Unmarshal(task.Payload, &payload) != nil || !matches(payload) {
				continue
			}
			// This fails for a task that has started meanwhile, which then ends by itself.
			if err := c.inspector.DeleteTask(task.Queue, task.ID); err != nil {
				slog.Debug("task not deleted", "task", task.Type, "error", err)
			}
		}
	}
	return nil
}

func (c *Client) listWaitingTasks(queueName string) ([]*asynq.TaskInfo, error) {
	var tasks []*asynq.TaskInfo
	for _, listTasks := range []func(string, ...asynq.ListOption) ([]*asynq.TaskInfo, error){
		c.inspector.ListScheduledTasks, c.inspector.ListRetryTasks,
		c.inspector.ListPendingTasks, c.inspector.ListArchivedTasks,
	} {
		for pageNumber := 1; ; pageNumber++ {
			page, err := listTasks(queueName, asynq.PageSize(listPageSize), asynq.Page(pageNumber))
			if errors.Is(err, asynq.ErrQueueNotFound) {
				return nil, nil
			}
			if err != nil {
				return nil, err
			}
			tasks = slices.Concat(tasks, page)
			if len(page) < listPageSize {
				break
			}
		}
	}
	return tasks, nil
}
