package s3

import "io"

// blockSize is the length of a ranged request. A recording part fits in one.
const blockSize = 1 << 20

// blockCache reads an object in blocks and keeps the last one, so that a slow
// listener holds no connection and each request can have a timeout.
type blockCache struct {
	objectSize  int64
	readBlock   func(offset int64, block []byte) error
	block       []byte
	blockOffset int64
}

type objectReader struct {
	*io.SectionReader
}

func newObjectReader(size int64, readBlock func(offset int64, block []byte) error) objectReader {
	return objectReader{io.NewSectionReader(&blockCache{objectSize: size, readBlock: readBlock}, 0, size)}
}

func (objectReader) Close() error { return nil }

// ReadAt relies on io.SectionReader to keep the range within the object.
func (c *blockCache) ReadAt(buffer []byte, offset int64) (int, error) {
	copiedCount := 0
	for copiedCount < len(buffer) {
		position := offset + int64(copiedCount)
		if position < c.blockOffset || position >= c.blockOffset+int64(len(c.block)) {
			block := make([]byte, min(blockSize, c.objectSize-position))
			if err := c.readBlock(position, block); err != nil {
				return copiedCount, err
			}
			c.block, c.blockOffset = block, position
		}
		copiedCount += copy(buffer[copiedCount:], c.block[position-c.blockOffset:])
	}
	return copiedCount, nil
}
