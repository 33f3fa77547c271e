package scorecards_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/evaluate/jsonfile"
	"ringside/server/dev/evaluate/scorecards"
)

func TestEvaluateReturnsExpectedFieldsOfEachCase(t *testing.T) {
	const path = "testdata/scorecards.json"
	cases, err := jsonfile.Read[[]struct {
		Name     string
		Expected map[string]json.RawMessage
	}](path)
	require.NoError(t, err)

	results, err := scorecards.Evaluate(t.Context(), path)

	require.NoError(t, err)
	require.Len(t, results, len(cases))
	for index, testCase := range cases {
		t.Run(testCase.Name, func(t *testing.T) {
			for field, expected := range testCase.Expected {
				require.Contains(t, results[index], field)
				actual, err := json.Marshal(results[index][field])
				require.NoError(t, err)
				assert.JSONEq(t, string(expected), string(actual), field)
			}
		})
	}
}
