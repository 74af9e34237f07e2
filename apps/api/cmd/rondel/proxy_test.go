package main

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// databaseProxy forwards a loopback port to PostgreSQL and can cut every connection.
type databaseProxy struct {
	databaseURL string

	mutex       sync.Mutex
	isCut       bool
	connections []net.Conn
}

func startDatabaseProxy(t *testing.T, databaseURL string) *databaseProxy {
	t.Helper()
	target, err := url.Parse(databaseURL)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxiedURL := *target
	proxiedURL.Host = listener.Addr().String()
	proxy := &databaseProxy{databaseURL: proxiedURL.String()}
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.setCut(true)
	})

	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.forward(client, target.Host)
		}
	}()
	return proxy
}

func (p *databaseProxy) setCut(isCut bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isCut = isCut
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

func (p *databaseProxy) forward(client net.Conn, targetAddress string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isCut {
		_ = client.Close()
		return
	}
	server, err := net.Dial("tcp", targetAddress)
	if err != nil {
		_ = client.Close()
		return
	}
	p.connections = append(p.connections, client, server)
	go copyAndClose(client, server)
	go copyAndClose(server, client)
}

func copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(destination, source)
	_ = destination.Close()
}
