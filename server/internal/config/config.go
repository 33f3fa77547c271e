// Package config reads settings from the environment.
package config

import (
	"errors"
	"os"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Load fills the env-tagged fields of T from the process environment. Its error
// is one message that lists every missing and invalid setting.
func Load[T any]() (T, error) {
	return Parse[T](env.ToMap(os.Environ()))
}

// Parse is Load with the given environment.
func Parse[T any](environment map[string]string) (T, error) {
	config, err := env.ParseAsWithOptions[T](env.Options{Environment: environment})
	aggregate, isAggregate := errors.AsType[env.AggregateError](err)
	if !isAggregate {
		return config, err
	}
	var missingNames, problems []string
	for _, err := range aggregate.Errors {
		if missing, isMissing := errors.AsType[env.EmptyVarError](err); isMissing {
			missingNames = append(missingNames, missing.Key)
		} else {
			problems = append(problems, err.Error())
		}
	}
	if len(missingNames) > 0 {
		problems = append(problems, "missing settings: "+strings.Join(missingNames, ", "))
	}
	return config, errors.New(strings.Join(problems, "; "))
}
