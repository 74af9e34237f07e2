package requests

import (
	"fmt"
	"strings"

	"rondel/dev/plantgen"
)

var accountEntries = map[string]Entry{
	"getHealth": buildBareEntry(member),
	"getMe":     buildBareEntry(member),
	"login": {member, func(f *fixture) Request {
		email := fmt.Sprintf("user%d@%s.example.com", f.Plant.GetUserIndex(member), strings.ToLower(f.Plant.Name))
		return Request{Body: Values{"email": email, "password": plantgen.Password}}
	}},
	"refreshSession": {member, buildRefreshTokenRequest},
	"logout":         {member, buildRefreshTokenRequest},
	"register": {member, func(f *fixture) Request {
		return Request{Body: Values{"email": f.generateEmail(), "password": plantgen.Password, "displayName": f.generateName()}}
	}},
	"acceptInvitation": {member, func(f *fixture) Request {
		return Request{Body: Values{"code": f.run("createInvitation")["code"], "password": plantgen.Password, "displayName": f.generateName()}}
	}},
	"requestPasswordReset": {member, func(f *fixture) Request {
		body := Catalogue["register"].Build(f).Body
		f.call("register", member, Request{Body: body})
		return Request{Body: Values{"email": body["email"]}}
	}},
	"resetPassword": {member, func(f *fixture) Request {
		return Request{Body: Values{"code": f.run("issuePasswordReset")["code"], "password": plantgen.Password}}
	}},
	"changePassword": {member, func(f *fixture) Request {
		accessToken, _ := f.run("register")["accessToken"].(string)
		return Request{Body: Values{"currentPassword": plantgen.Password, "newPassword": plantgen.Password + "2"}, AccessToken: accessToken}
	}},

	// An installation has one organisation, so the only valid request is a repeat of its creation.
	"createOrganisation": {admin, func(f *fixture) Request {
		return Request{Body: Values{"id": f.getFirstID("organisations"), "name": f.Plant.Name, "timeZone": "UTC"}}
	}},
	"getOrganisation": buildBareEntry(member),
	"updateOrganisation": {admin, func(f *fixture) Request {
		return Request{Body: Values{"version": f.run("getOrganisation")["version"], "supportContact": f.generateName()}}
	}},

	"listDepartments":  buildBareEntry(member),
	"getDepartment":    buildRowEntry(member, "departments"),
	"createDepartment": {admin, func(f *fixture) Request { return Request{Body: Values{"name": f.generateName()}} }},
	"updateDepartment": {admin, func(f *fixture) Request {
		return buildVersionedRequest(f.run("createDepartment"), Values{"name": f.generateName()})
	}},
	"deleteDepartment": buildTargetEntry(admin, "createDepartment", nil),

	"listInvitations": buildBareEntry(admin),
	"createInvitation": {admin, func(f *fixture) Request {
		return Request{Body: Values{"email": f.generateEmail(), "role": "member"}}
	}},
	"revokeInvitation":  {admin, buildInvitationRequest},
	"reissueInvitation": {admin, buildInvitationRequest},

	"listUsers": buildBareEntry(member),
	"getUser":   buildRowEntry(member, "users"),
	"updateUser": {admin, func(f *fixture) Request {
		return buildVersionedRequest(f.call("getUser", admin, Request{Path: selectUnusedUser(f)}), Values{"displayName": f.generateName()})
	}},
	"issuePasswordReset": {admin, func(f *fixture) Request { return Request{Path: selectUnusedUser(f)} }},
	"listOpenWork":       {admin, func(f *fixture) Request { return Request{Path: Values{"id": f.getUserID(member)}} }},

	"listMessages":          buildBareEntry(member),
	"getUnreadMessageCount": buildBareEntry(member),
	"markMessagesRead": {member, func(f *fixture) Request {
		f.run("createNode")
		return Request{Body: Values{"ids": []any{getFirstElement(f.run("listMessages")["items"])["id"]}}}
	}},
	"runDailyJob": buildBareEntry(admin),
	"listAuditEntries": {member, func(f *fixture) Request {
		return Request{Query: Values{"refType": "node", "refId": f.getFirstID("nodes")}}
	}},
}

func buildRefreshTokenRequest(f *fixture) Request {
	return Request{Body: Values{"refreshToken": f.run("login")["refreshToken"]}}
}

func buildInvitationRequest(f *fixture) Request {
	return Request{Path: selectResource(f.run("createInvitation"))}
}

// selectUnusedUser returns the last active user, whose sessions no other entry uses.
func selectUnusedUser(f *fixture) Values {
	return Values{"id": f.Plant.GetID("users", plantgen.ActiveUsersPerDepartment*f.Plant.CountDepartments()-1).String()}
}
