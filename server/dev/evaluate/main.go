// Command evaluate runs production code on a data set and prints the result as
// one line of JSON.
//
//	npm run evaluate -- NAME PATH
package main

import (
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"os"
	"os/signal"
	"path/filepath"
	"slices"
	"strings"

	"ringside/server/dev/evaluate/analyst"
	"ringside/server/dev/evaluate/contacts"
	"ringside/server/dev/evaluate/memory"
	"ringside/server/dev/evaluate/questions"
	"ringside/server/dev/evaluate/scorecards"
	"ringside/server/dev/evaluate/speech"
)

// evaluation reads the data set at path and returns a result to print as JSON.
type evaluation func(ctx context.Context, path string) (any, error)

var evaluations = map[string]evaluation{
	"scorecards": adaptEvaluation(scorecards.Evaluate),
	"speech":     adaptEvaluation(speech.Evaluate),
	"analyst":    adaptEvaluation(analyst.Evaluate),
	"contacts":   adaptEvaluation(contacts.Evaluate),
	"memory":     adaptEvaluation(memory.Evaluate),
	"questions":  adaptEvaluation(questions.Evaluate),
}

func adaptEvaluation[Result any](evaluate func(context.Context, string) (Result, error)) evaluation {
	return func(ctx context.Context, path string) (any, error) { return evaluate(ctx, path) }
}

func main() {
	if err := runEvaluation(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "evaluate:", err)
		os.Exit(1)
	}
}

func runEvaluation(arguments []string) error {
	if len(arguments) != 2 || evaluations[arguments[0]] == nil {
		names := slices.Sorted(maps.Keys(evaluations))
		return fmt.Errorf("expected arguments NAME PATH, where NAME is one of %s", strings.Join(names, ", "))
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt)
	defer stop()

	result, err := evaluations[arguments[0]](ctx, resolvePath(arguments[1]))
	if err != nil {
		return err
	}
	encoder := json.NewEncoder(os.Stdout)
	encoder.SetEscapeHTML(false)
	return encoder.Encode(result)
}

// resolvePath makes path relative to the directory in which npm was started.
func resolvePath(path string) string {
	if filepath.IsAbs(path) {
		return path
	}
	return filepath.Join(os.Getenv("INIT_CWD"), path)
}
