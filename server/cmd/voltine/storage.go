package main

import (
	"context"
	"fmt"

	awsconfig "github.com/aws/aws-sdk-go-v2/config"

	"voltine/server/internal/app"
	"voltine/server/internal/config"
	"voltine/server/internal/storage"
)

// configureStorage loads the AWS configuration only for a bucket, because it can call the instance metadata service.
func configureStorage(ctx context.Context, settings config.Config, options *app.Options) error {
	if settings.S3Bucket == "" {
		options.ExportFiles = storage.NewDirectory(settings.StorageDirectory)
		return nil
	}
	awsConfig, err := awsconfig.LoadDefaultConfig(ctx)
	if err != nil {
		return fmt.Errorf("load AWS configuration for S3_BUCKET: %w", err)
	}
	options.ExportFiles = storage.NewBucket(awsConfig, settings.S3Bucket)
	return nil
}
