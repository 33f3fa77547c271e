package httpapi

import (
	"fmt"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"ringside/server/internal/openapi"
)

// operationTable maps a method and Gin route to its operation in openapi.yaml.
type operationTable map[string]*routers.Route

var loadOperations = sync.OnceValues(func() (operationTable, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	toGinSyntax := strings.NewReplacer("{", ":", "}", "")
	table := operationTable{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			table[method+" "+basePath+toGinSyntax.Replace(path)] = &routers.Route{
				Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: operation,
			}
		}
	}
	return table, nil
})

func (t operationTable) getRoute(c *gin.Context) *routers.Route {
	return t[c.Request.Method+" "+c.FullPath()]
}
