package testtrunk

import (
	"fmt"
	"net/netip"
	"regexp"
	"strconv"

	sipmessage "github.com/emiago/sipgo/sip"
)

// HasMethod matches the requests of method.
func HasMethod(method sipmessage.RequestMethod) func(*sipmessage.Request) bool {
	return func(request *sipmessage.Request) bool { return request.Method == method }
}

// WaitForRequest returns the first request of method.
func (s *Trunk) WaitForRequest(method sipmessage.RequestMethod) *sipmessage.Request {
	s.t.Helper()
	return s.Requests.WaitForItems(s.t, "the trunk receives "+string(method), 1, HasMethod(method))[0]
}

// WaitForRetry returns the request that follows request with the next CSeq.
func (s *Trunk) WaitForRetry(request *sipmessage.Request) *sipmessage.Request {
	s.t.Helper()
	return s.Requests.WaitForItems(s.t, "the request is retried", 1, func(retry *sipmessage.Request) bool {
		return retry.Method == request.Method && retry.CSeq().SeqNo == request.CSeq().SeqNo+1
	})[0]
}

// SendResponse answers a request that the trunk received. sdp may be empty.
func (s *Trunk) SendResponse(request *sipmessage.Request, status int, sdp string, headers ...sipmessage.Header) {
	response := sipmessage.NewResponseFromRequest(request, status, "Status", []byte(sdp))
	response.To().Params.Add("tag", "trunk")
	response.AppendHeader(sipmessage.NewHeader("Contact", fmt.Sprintf("<sip:gateway@127.0.0.1:%d>", s.Port)))
	for _, header := range headers {
		response.AppendHeader(header)
	}
	s.sendToSender(request, response.String())
}

// SendRequest sends a request in the dialog of invite, to the server that placed
// the first call.
func (s *Trunk) SendRequest(invite *sipmessage.Request, method string, cseq uint32, sdp string) {
	s.sendToSender(s.WaitForRequest(sipmessage.INVITE), fmt.Sprintf("%s %s SIP/2.0\r\nVia: SIP/2.0/%s 127.0.0.1:%d;branch=%s\r\nFrom: %s;tag=trunk\r\nTo: %s\r\n"+
		"Call-ID: %s\r\nCSeq: %d %s\r\nContent-Length: %d\r\n\r\n%s",
		method, &invite.Contact().Address, invite.Via().Transport, s.Port, sipmessage.GenerateBranch(), invite.To().Value(),
		invite.From().Value(), invite.CallID().Value(), cseq, method, len(sdp), sdp))
}

// IsFinalResponse matches the final responses to the request with cseq.
func IsFinalResponse(cseq uint32) func(*sipmessage.Response) bool {
	return func(response *sipmessage.Response) bool {
		return response.CSeq().SeqNo == cseq && !response.IsProvisional()
	}
}

// ExchangeRequest is SendRequest, and returns the final response.
func (s *Trunk) ExchangeRequest(invite *sipmessage.Request, method string, cseq uint32, sdp string) *sipmessage.Response {
	s.t.Helper()
	s.SendRequest(invite, method, cseq, sdp)
	return s.Responses.WaitForItems(s.t, method+" is answered", 1, IsFinalResponse(cseq))[0]
}

// BuildSDP describes the trunk's RTP socket. Each attribute is one a= line.
func (s *Trunk) BuildSDP(payloadType int, attributes ...string) string {
	sdp := fmt.Appendf(nil, "v=0\r\no=- 1 1 IN IP4 127.0.0.1\r\ns=-\r\nc=IN IP4 127.0.0.1\r\nt=0 0\r\n"+
		"m=audio %d RTP/AVP %d 96\r\na=rtpmap:96 telephone-event/8000\r\n", getPort(s.RTPSocket.LocalAddr()), payloadType)
	for _, attribute := range attributes {
		sdp = fmt.Appendf(sdp, "a=%s\r\n", attribute)
	}
	return string(sdp)
}

// FindRTPAddress returns the address at which the sender of invite receives audio.
func FindRTPAddress(invite *sipmessage.Request) netip.AddrPort {
	port, _ := strconv.Atoi(string(regexp.MustCompile(`m=audio (\d+)`).FindSubmatch(invite.Body())[1]))
	return netip.AddrPortFrom(loopbackIP, uint16(port))
}
