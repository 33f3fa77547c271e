// Package s3 implements provider.ObjectStore on an S3-compatible service.
package s3

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/url"
	"strings"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
	"golang.org/x/sync/errgroup"

	"ringside/server/internal/provider"
)

const deleteConcurrency = 8

// Config names a bucket and its credentials.
type Config struct {
	Endpoint        string `env:"S3_ENDPOINT,notEmpty"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
	// Timeout limits each request, including the SDK's own retries.
	Timeout time.Duration `env:"S3_TIMEOUT" envDefault:"60s"`
}

// Store keeps objects in one bucket.
type Store struct {
	client  *s3.Client
	bucket  string
	timeout time.Duration
}

var _ provider.ObjectStore = (*Store)(nil)

// New returns a Store. It makes no request, and takes credentials only from
// config, never from a cloud metadata address.
func New(config Config) (*Store, error) {
	endpoint, err := url.Parse(config.Endpoint)
	if err != nil || (endpoint.Scheme != "http" && endpoint.Scheme != "https") || endpoint.Host == "" {
		return nil, errors.New("S3_ENDPOINT must be an http:// or https:// URL")
	}
	client := s3.New(s3.Options{
		BaseEndpoint: &config.Endpoint,
		Region:       config.Region,
		Credentials:  credentials.NewStaticCredentialsProvider(config.AccessKeyID, config.SecretAccessKey, ""),
		UsePathStyle: true,
		// Many S3-compatible services reject the SDK's default checksums.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
	return &Store{client: client, bucket: config.Bucket, timeout: config.Timeout}, nil
}

// PutObject implements provider.ObjectStore.
func (s *Store) PutObject(ctx context.Context, path string, content io.ReadSeeker) error {
	ctx, cancel := context.WithTimeout(ctx, s.timeout)
	defer cancel()
	if _, err := s.client.PutObject(ctx, &s3.PutObjectInput{Bucket: &s.bucket, Key: &path, Body: content}); err != nil {
		return fmt.Errorf("put object %s: %w", path, err)
	}
	return nil
}

// OpenObject implements provider.ObjectStore. The reader is valid until ctx ends.
func (s *Store) OpenObject(ctx context.Context, path string) (io.ReadSeekCloser, error) {
	headCtx, cancel := context.WithTimeout(ctx, s.timeout)
	defer cancel()
	head, err := s.client.HeadObject(headCtx, &s3.HeadObjectInput{Bucket: &s.bucket, Key: &path})
	if _, isMissing := errors.AsType[*types.NotFound](err); isMissing {
		return nil, fmt.Errorf("%w: %s", provider.ErrObjectNotFound, path)
	}
	if err != nil {
		return nil, fmt.Errorf("open object %s: %w", path, err)
	}
	return newObjectReader(aws.ToInt64(head.ContentLength), func(offset int64, block []byte) error {
		return s.readRange(ctx, path, offset, block)
	}), nil
}

func (s *Store) readRange(ctx context.Context, path string, offset int64, block []byte) error {
	ctx, cancel := context.WithTimeout(ctx, s.timeout)
	defer cancel()
	byteRange := fmt.Sprintf("bytes=%d-%d", offset, offset+int64(len(block))-1)
	object, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.bucket, Key: &path, Range: &byteRange})
	if err == nil {
		defer object.Body.Close()
		_, err = io.ReadFull(object.Body, block)
	}
	if err != nil {
		return fmt.Errorf("read %s of object %s: %w", byteRange, path, err)
	}
	return nil
}

// DeleteObjects implements provider.ObjectStore.
func (s *Store) DeleteObjects(ctx context.Context, prefix string) error {
	if !strings.HasSuffix(prefix, "/") {
		return fmt.Errorf("prefix %q must end in a slash", prefix)
	}
	pages := s3.NewListObjectsV2Paginator(s.client, &s3.ListObjectsV2Input{Bucket: &s.bucket, Prefix: &prefix})
	for pages.HasMorePages() {
		if err := s.deleteNextPage(ctx, pages); err != nil {
			return fmt.Errorf("delete objects under %s: %w", prefix, err)
		}
	}
	return nil
}

// deleteNextPage deletes objects singly, because the batch request requires a
// checksum on which S3-compatible services disagree.
func (s *Store) deleteNextPage(ctx context.Context, pages *s3.ListObjectsV2Paginator) error {
	ctx, cancel := context.WithTimeout(ctx, s.timeout)
	defer cancel()
	page, err := pages.NextPage(ctx)
	if err != nil {
		return err
	}
	var group errgroup.Group
	group.SetLimit(deleteConcurrency)
	for _, object := range page.Contents {
		group.Go(func() error {
			_, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &s.bucket, Key: object.Key})
			return err
		})
	}
	return group.Wait()
}
