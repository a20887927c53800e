package storage

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
)

// Bucket stores files in S3 or a compatible service.
type Bucket struct {
	client *s3.Client
	name   string
}

// NewBucket returns the store for an existing bucket. A custom endpoint is addressed in path style.
func NewBucket(config aws.Config, name string) *Bucket {
	client := s3.NewFromConfig(config, func(options *s3.Options) { options.UsePathStyle = options.BaseEndpoint != nil })
	return &Bucket{client: client, name: name}
}

// WriteFile stores content under name.
func (b *Bucket) WriteFile(ctx context.Context, name string, content []byte) error {
	_, err := b.client.PutObject(ctx, &s3.PutObjectInput{Bucket: &b.name, Key: &name, Body: bytes.NewReader(content)})
	if err != nil {
		return fmt.Errorf("put object %s in bucket %s: %w", name, b.name, err)
	}
	return nil
}

// OpenFile returns the content of the file. The caller closes it.
func (b *Bucket) OpenFile(ctx context.Context, name string) (io.ReadCloser, error) {
	object, err := b.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &b.name, Key: &name})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		err = fs.ErrNotExist
	}
	if err != nil {
		return nil, fmt.Errorf("get object %s from bucket %s: %w", name, b.name, err)
	}
	return object.Body, nil
}

// DeleteFile removes the file.
func (b *Bucket) DeleteFile(ctx context.Context, name string) error {
	if _, err := b.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &b.name, Key: &name}); err != nil {
		return fmt.Errorf("delete object %s from bucket %s: %w", name, b.name, err)
	}
	return nil
}
