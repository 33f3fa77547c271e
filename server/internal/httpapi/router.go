package httpapi

import (
	"fmt"

	"github.com/gin-gonic/gin"

	"ringside/server/internal/apperror"
	"ringside/server/internal/openapi"
)

const basePath = "/v1"

// NewRouter returns the API's routes. A forwarded address is trusted only from
// trustedProxies, which holds IP addresses and CIDR ranges.
func NewRouter(handler *Handler, trustedProxies []string) (*gin.Engine, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	router.ContextWithFallback = true
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("parse trusted proxies: %w", err)
	}
	router.Use(logRequest, recoverPanic)
	router.NoRoute(func(c *gin.Context) { writeError(c, apperror.New(apperror.NotFound, "no such route")) })

	server := openapi.NewStrictHandlerWithOptions(handler,
		[]openapi.StrictMiddlewareFunc{detachContext},
		openapi.StrictGinServerOptions{
			RequestErrorHandlerFunc:  writeRequestError,
			HandlerErrorFunc:         writeError,
			ResponseErrorHandlerFunc: writeError,
		})
	api := router.Group(basePath, operations.requireSignIn(handler.Auth), operations.validateRequest)
	openapi.RegisterHandlersWithOptions(api, server, openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeRequestError(c, err) },
	})
	return router, nil
}
