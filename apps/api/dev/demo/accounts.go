package demo

import (
	"context"
	"errors"
	"strings"
	"time"

	"rondel/internal/account"
	"rondel/internal/model"
	"rondel/internal/policy"
)

// password belongs to every demo login. dev/README.md lists them.
const password = "rondel-demo-password"

func seedAccounts(ctx context.Context, p *plant) error {
	passwordHash, err := account.HashPassword("password", password)
	if err != nil {
		return err
	}
	organisation := model.Organisation{
		ID: model.NewID(), Name: "Northgate Valves", TimeZone: "UTC", Version: 1,
		SupportContact: "Quality systems desk\nquality-support@example.com\nExtension 4410, weekdays 07:00–16:00",
	}
	p.machining = model.Department{Entity: model.NewEntity(organisation.ID, nil), Name: "Machining"}
	p.assembly = model.Department{Entity: model.NewEntity(organisation.ID, nil), Name: "Assembly"}
	p.engineering = model.Department{Entity: model.NewEntity(organisation.ID, nil), Name: "Engineering"}

	var users []model.User
	addUser := func(displayName string, role model.Role, department model.Department) policy.Actor {
		firstName, _, _ := strings.Cut(displayName, " ")
		user := model.User{
			ID: model.NewID(), OrgID: &organisation.ID, DepartmentID: &department.ID, DisplayName: displayName,
			Email: strings.ToLower(firstName) + "@example.com", PasswordHash: passwordHash, Role: role, Active: true, Version: 1,
		}
		users = append(users, user)
		return policy.Actor{UserID: user.ID, OrgID: organisation.ID, DepartmentID: department.ID, DisplayName: displayName, Role: role, Location: time.UTC}
	}
	p.admin = addUser("Nadia Petrov", model.RoleAdmin, p.engineering)
	p.manager = addUser("Victor Almeida", model.RoleManager, p.engineering)
	p.head = addUser("Mira Haddad", model.RoleHead, p.machining)
	p.lead = addUser("Lena Tran", model.RoleLead, p.machining)
	p.member = addUser("Jonas Okafor", model.RoleMember, p.machining)
	p.inspector = addUser("Ari Silva", model.RoleMember, p.machining)
	p.formerMember = addUser("Paul Renner", model.RoleMember, p.machining)
	p.assemblyHead = addUser("Sofia Marin", model.RoleHead, p.assembly)
	p.planner = addUser("Kenji Watanabe", model.RoleLead, p.assembly)
	p.assembler = addUser("Tomas Berg", model.RoleMember, p.assembly)
	p.designer = addUser("Imani Cole", model.RoleLead, p.engineering)

	db := p.DB.WithContext(ctx)
	return errors.Join(
		db.Create(&organisation).Error,
		db.Create([]*model.Department{&p.machining, &p.assembly, &p.engineering}).Error,
		db.Create(&users).Error,
		db.Model(&p.machining).Update("head_user_id", p.head.UserID).Error,
		db.Model(&p.assembly).Update("head_user_id", p.assemblyHead.UserID).Error,
	)
}

func deactivateFormerMember(ctx context.Context, p *plant) error {
	return p.DB.WithContext(ctx).Model(&model.User{ID: p.formerMember.UserID}).Update("active", false).Error
}
