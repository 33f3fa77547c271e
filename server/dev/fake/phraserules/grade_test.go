package phraserules

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ringside/server/internal/provider"
)

func TestGradeResponseAddsPointsOfEachCriterion(t *testing.T) {
	request := provider.GradeRequest{Response: "That's fair. What are you comparing it with? Let's look together."}

	assert.Equal(t, 90, GradeResponse(request).Score)
}

func TestGradeResponsePenalizesDiscount(t *testing.T) {
	assert.Equal(t, 5, GradeResponse(provider.GradeRequest{Response: "I can give you a discount."}).Score)
}
