package faults

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/database"
	"ringside/server/test/testserver"
)

// maxConnectionCount is that of any other test's pool.
const maxConnectionCount = 5

// databaseProxy forwards to the developer's PostgreSQL. While it is cut it drops
// every connection, as a restart of PostgreSQL does.
type databaseProxy struct {
	url string
	// network and address are those of PostgreSQL.
	network, address string

	mutex sync.Mutex
	// session ends when the proxy is cut.
	session    context.Context
	endSession context.CancelFunc
}

func startDatabaseProxy(t *testing.T, databaseURL string) *databaseProxy {
	t.Helper()
	config, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	proxy := &databaseProxy{}
	proxy.network, proxy.address = pgconn.NetworkAddress(config.Host, config.Port)
	proxy.endOutage()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, listener.Close()) })
	go proxy.acceptConnections(listener)

	address := url.URL{
		Scheme: "postgres", User: url.UserPassword(config.User, config.Password),
		Host: listener.Addr().String(), Path: config.Database,
	}
	proxy.url = address.String()
	return proxy
}

// routeThroughProxy makes the server's next instance reach its database through a proxy.
func routeThroughProxy(t *testing.T, server *testserver.Server) *databaseProxy {
	t.Helper()
	proxy := startDatabaseProxy(t, server.DatabaseURL)
	db, err := database.Open(proxy.url)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })
	pool, err := db.DB()
	require.NoError(t, err)
	pool.SetMaxOpenConns(maxConnectionCount)
	server.DB = db
	return proxy
}

func (p *databaseProxy) startOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.endSession()
}

func (p *databaseProxy) endOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.session, p.endSession = context.WithCancel(context.Background())
}

func (p *databaseProxy) acceptConnections(listener net.Listener) {
	for {
		client, err := listener.Accept()
		if err != nil {
			return
		}
		p.mutex.Lock()
		go p.forwardConnection(p.session, client)
		p.mutex.Unlock()
	}
}

// forwardConnection ignores errors, because each one is the end of the connection.
func (p *databaseProxy) forwardConnection(session context.Context, client net.Conn) {
	defer client.Close()
	upstream, err := new(net.Dialer).DialContext(session, p.network, p.address)
	if err != nil {
		return
	}
	defer context.AfterFunc(session, func() { _ = upstream.Close() })()
	go func() {
		_, _ = io.Copy(upstream, client)
		_ = upstream.Close()
	}()
	_, _ = io.Copy(client, upstream)
}
