package fake

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"

	"ringside/server/internal/provider"
)

// ObjectStore keeps objects as files under Directory.
type ObjectStore struct {
	Behavior
	Directory string
}

// PutObject implements provider.ObjectStore. As in S3, an object appears whole.
func (s *ObjectStore) PutObject(ctx context.Context, path string, content io.ReadSeeker) error {
	if err := s.simulateRequest(ctx); err != nil {
		return err
	}
	filePath := filepath.Join(s.Directory, path)
	if err := os.MkdirAll(filepath.Dir(filePath), 0o700); err != nil {
		return err
	}
	upload, err := os.CreateTemp(filepath.Dir(filePath), "upload-*")
	if err != nil {
		return err
	}
	_, err = io.Copy(upload, content)
	if err := errors.Join(err, upload.Close()); err != nil {
		return errors.Join(err, os.Remove(upload.Name()))
	}
	return os.Rename(upload.Name(), filePath)
}

// OpenObject implements provider.ObjectStore.
func (s *ObjectStore) OpenObject(ctx context.Context, path string) (io.ReadSeekCloser, error) {
	if err := s.simulateRequest(ctx); err != nil {
		return nil, err
	}
	file, err := os.Open(filepath.Join(s.Directory, path))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, fmt.Errorf("%w: %s", provider.ErrObjectNotFound, path)
	}
	if err != nil {
		return nil, err
	}
	return file, nil
}

// DeleteObjects implements provider.ObjectStore.
func (s *ObjectStore) DeleteObjects(ctx context.Context, prefix string) error {
	if err := s.simulateRequest(ctx); err != nil {
		return err
	}
	return os.RemoveAll(filepath.Join(s.Directory, prefix))
}

// ListPaths returns the path of every object.
func (s *ObjectStore) ListPaths() ([]string, error) {
	var paths []string
	err := fs.WalkDir(os.DirFS(s.Directory), ".", func(path string, entry fs.DirEntry, err error) error {
		if errors.Is(err, fs.ErrNotExist) {
			return nil // Deleted during the walk.
		}
		if err == nil && !entry.IsDir() {
			paths = append(paths, path)
		}
		return err
	})
	return paths, err
}
