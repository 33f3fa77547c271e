package plaintext_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ringside/server/internal/plaintext"
)

func TestCleanMakesTextStorable(t *testing.T) {
	assert.Equal(t, "Ask\uFFFD", plaintext.Clean(" A\x00sk\xff ", 10))
}

func TestCleanTruncatesByCharacters(t *testing.T) {
	assert.Equal(t, "ééé", plaintext.Clean("éééé", 3))
}

func TestCleanWithEllipsisCountsTheEllipsisInMaxLength(t *testing.T) {
	assert.Equal(t, "éé…", plaintext.CleanWithEllipsis("éééé", 3))
}

func TestCleanWithEllipsisKeepsTextThatFitsAfterCleaning(t *testing.T) {
	assert.Equal(t, "ééé", plaintext.CleanWithEllipsis(" ééé\x00", 3))
}

func TestCollapseSpacePutsTextOnOneLine(t *testing.T) {
	assert.Equal(t, "East Coast", plaintext.CollapseSpace(" East\r\n\tCoast "))
}
